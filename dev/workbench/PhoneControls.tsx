import { SIGNALS } from '../server/signals';
import { Choice, Glyph, Lever, Pane } from './parts';
import type { Phone } from './phones';
import { SIGNAL_LOOKS } from './signalLooks';

const NETWORKS = SIGNALS.map(id => ({ id, name: SIGNAL_LOOKS[id].name }));

export const PhoneControls = ({ phone }: { phone: Phone }) => (
  <Pane
    title={phone.name}
    control={
      <button className="quiet" onClick={() => phone.restart()}>
        <Glyph name="restart" /> Restart the app
      </button>
    }
  >
    <div className="switches">
      <Choice
        label="Network"
        value={phone.signal}
        options={NETWORKS}
        onChange={signal => phone.set({ signal })}
      />
      <Lever
        label="Airplane mode"
        on={phone.airplane}
        onChange={airplane => phone.set({ airplane })}
      />
      <Lever
        label="Push"
        on={phone.push === 'granted'}
        onChange={on => phone.set({ push: on ? 'granted' : 'denied' })}
      />
    </div>
  </Pane>
);
