import { xor } from 'es-toolkit';
import { useState } from 'react';
import { PERMISSIONS, ROLE_DEFAULTS } from '../../src/domain/permissions';
import type { PanelState } from '../panel/contract';
import { send } from './panel';
import { Choice, Glyph, Pane } from './parts';

export const Permissions = ({ staff }: PanelState) => {
  const [chosen, setChosen] = useState<string>();
  const person = staff.find(({ id }) => id === chosen) ?? staff[0];
  if (!person) {
    return null;
  }
  const { id: userId, permissions, role } = person;
  const options = staff.map(({ id, displayName }) => ({
    id,
    name: displayName,
  }));

  return (
    <Pane
      title="Permissions"
      hint="The server obeys at once. The app learns at sign-in, or when refused."
      control={
        <Choice
          label="Staff member"
          value={userId}
          options={options}
          onChange={setChosen}
        />
      }
    >
      <div className="permissions">
        {PERMISSIONS.map(permission => {
          const held = permissions.includes(permission);
          return (
            <label key={permission}>
              <input
                type="checkbox"
                checked={held}
                onChange={() =>
                  send({ type: held ? 'revoke' : 'grant', userId, permission })
                }
              />
              {permission}
            </label>
          );
        })}
        {xor(permissions, ROLE_DEFAULTS[role]).length > 0 && (
          <button
            className="quiet"
            onClick={() => send({ type: 'reset', userId })}
          >
            <Glyph name="undo" /> Role’s defaults
          </button>
        )}
      </div>
    </Pane>
  );
};
