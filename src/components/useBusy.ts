import { useState } from 'react';

/** Wraps a task, and tells whether it is running. */
export const useBusy = (task: () => Promise<unknown>) => {
  const [busy, setBusy] = useState(false);
  const run = () => {
    setBusy(true);
    void task().finally(() => setBusy(false));
  };
  return [busy, run] as const;
};
