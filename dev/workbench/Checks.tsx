import { useState } from 'react';
import { CHECKS } from './acceptanceChecks';
import { Pane } from './parts';

export const Checks = () => {
  const [shown, setShown] = useState<(typeof CHECKS)[number]>(CHECKS[0]);
  return (
    <Pane title="Acceptance checks">
      <ol className="chips">
        {CHECKS.map((check, index) => (
          <li key={check.name}>
            <button
              className="check"
              aria-pressed={check === shown}
              onClick={() => setShown(check)}
            >
              <b>{index + 1}</b> {check.name}
            </button>
          </li>
        ))}
      </ol>
      <dl className="steps" aria-live="polite">
        <dt>Do</dt>
        <dd>{shown.steps}</dd>
        <dt>See</dt>
        <dd>{shown.result}</dd>
      </dl>
    </Pane>
  );
};
