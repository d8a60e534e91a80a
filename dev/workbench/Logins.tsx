import { uniq } from 'es-toolkit';
import type { Role } from '../../src/domain/permissions';
import type { PanelState } from '../panel/contract';
import { Glyph, Pane, type IconName } from './parts';
import type { Phone } from './phones';

const ROLE_LOOKS: Record<Role, { name: string; icon: IconName; tone: string }> =
  {
    mentor: { name: 'Mentor', icon: 'school-outline', tone: 'brand' },
    branch_manager: {
      name: 'Manager',
      icon: 'office-building-outline',
      tone: 'good',
    },
    moderator: {
      name: 'Moderator',
      icon: 'shield-check-outline',
      tone: 'warn',
    },
    support: { name: 'Support', icon: 'message-text-outline', tone: 'info' },
    finance: { name: 'Finance', icon: 'cash-check', tone: 'plain' },
  };

export const Logins = ({
  staff,
  branches,
  phones,
}: PanelState & { phones: Phone[] }) => (
  <Pane
    title="Test logins"
    hint={`A click fills in the app’s own form. Password: ${uniq(staff.map(({ password }) => password)).join(', ')}`}
  >
    <ul className="logins">
      {staff.map(person => {
        const role = ROLE_LOOKS[person.role];
        const places = branches.filter(({ id }) =>
          person.branchIds.includes(id),
        );
        return (
          <li key={person.id}>
            <span className={`badge ${role.tone}`}>
              <Glyph name={role.icon} />
            </span>
            <div title={person.email}>
              <b>{person.displayName}</b>
              <p className="hint">
                {role.name} · {places.map(({ name }) => name).join(', ')}
              </p>
            </div>
            {phones.map(phone => (
              <button
                key={phone.port}
                className="tinted"
                aria-label={`Sign in ${person.displayName} on ${phone.name}`}
                onClick={() => phone.restart(person)}
              >
                {phones.length > 1 ? phone.name : 'Sign in'}
              </button>
            ))}
          </li>
        );
      })}
    </ul>
  </Pane>
);
