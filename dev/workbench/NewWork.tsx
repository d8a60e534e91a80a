import { useState } from 'react';
import { WORK_KINDS, type PanelState, type WorkKind } from '../panel/contract';
import { send } from './panel';
import { Choice, Glyph, Pane, type IconName } from './parts';

const WORK_LOOKS: Record<WorkKind, { name: string; icon: IconName }> = {
  booking: { name: 'Booking', icon: 'calendar-plus' },
  ticket: { name: 'Ticket', icon: 'message-plus-outline' },
  message: { name: 'Student message', icon: 'message-reply-text-outline' },
  report: { name: 'Report', icon: 'flag-plus-outline' },
  payment: { name: 'Payment', icon: 'cash-plus' },
};

export const NewWork = ({ branches }: PanelState) => {
  const [branchId, setBranchId] = useState(branches[0]?.id ?? '');
  return (
    <Pane
      title="Add work"
      hint="Written as the admin panel would. Whoever may act on it is alerted."
      control={
        <Choice
          label="Branch"
          value={branchId}
          options={branches}
          onChange={setBranchId}
        />
      }
    >
      <div className="work">
        {WORK_KINDS.map(kind => (
          <button
            key={kind}
            className="tinted"
            onClick={() => send({ type: 'add', kind, branchId })}
          >
            <Glyph name={WORK_LOOKS[kind].icon} /> {WORK_LOOKS[kind].name}
          </button>
        ))}
      </div>
    </Pane>
  );
};
