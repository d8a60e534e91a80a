import { SECOND } from '../domain/time';

const LONGEST_WAIT = 30 * SECOND;

/** Runs `task` again after 1, 2, 4… seconds. At most one run is ever waiting. */
export const createBackoff = (task: () => unknown) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = SECOND;
  let stopped = false;

  const cancel = () => {
    if (timer !== undefined) {
      clearTimeout(timer);
    }
    timer = undefined;
  };

  return {
    cancel,
    later: () => {
      if (timer === undefined && !stopped) {
        timer = setTimeout(() => {
          cancel();
          task();
        }, wait);
        wait = Math.min(wait * 2, LONGEST_WAIT);
      }
    },
    reset: () => {
      cancel();
      wait = SECOND;
    },
    stop: () => {
      cancel();
      stopped = true;
    },
  };
};
