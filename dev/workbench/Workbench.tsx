import { useState } from 'react';
import { Checks } from './Checks';
import { Logins } from './Logins';
import { NewWork } from './NewWork';
import { SERVER_GONE, useNotice, usePanel } from './panel';
import { Glyph, Lever } from './parts';
import { Permissions } from './Permissions';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { usePhones } from './phones';

const PanelNotice = () => {
  const { text, failed } = useNotice();
  return (
    <div role="status">
      {text && (
        <p className={failed ? 'notice failed' : 'notice'}>
          <Glyph name={failed ? 'alert-circle-outline' : 'check'} /> {text}
        </p>
      )}
    </div>
  );
};

export const Workbench = () => {
  const { data: panel, isError } = usePanel();
  const [both, setBoth] = useState(false);
  const all = usePhones(panel?.phonePorts ?? []);
  if (!panel) {
    return isError && <p className="notice failed">{SERVER_GONE}</p>;
  }
  const phones = both ? all : all.slice(0, 1);

  const showSecond = (on: boolean) => {
    // Or it would come back with its last run's address, and repeat that sign-in.
    all[1]?.restart();
    setBoth(on);
  };

  return (
    <main>
      <div className="stage">
        {phones.map(phone => (
          <PhoneFrame key={phone.port} phone={phone} />
        ))}
      </div>
      <div className="desk">
        <header>
          <div>
            <h1>Bugun workbench</h1>
            <p className="hint">
              The real app on the Firebase emulators, beside a stand-in for the
              admin panel.
            </p>
          </div>
          <Lever label="Second phone" on={both} onChange={showSecond} />
        </header>
        <div className="columns">
          <div>
            {phones.map(phone => (
              <PhoneControls key={phone.port} phone={phone} />
            ))}
            <Logins {...panel} phones={phones} />
          </div>
          <div>
            <Checks />
            <NewWork {...panel} />
            <Permissions {...panel} />
          </div>
        </div>
        <PanelNotice />
      </div>
    </main>
  );
};
