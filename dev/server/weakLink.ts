import { delay } from 'es-toolkit';

const ROUND_TRIP_MS = 400;
const BITS_PER_MS = 400;

/** One direction of a weak signal: messages queue for its bandwidth, then travel. */
export const createWeakLink = () => {
  let freeAt = 0;
  return (bytes: number) => {
    const now = performance.now();
    freeAt = Math.max(freeAt, now) + (bytes * 8) / BITS_PER_MS;
    return delay(freeAt - now + ROUND_TRIP_MS / 2);
  };
};
