import { createStore } from 'zustand/vanilla';
import { SECOND } from '../domain/time';

/** Less than this is the network's delay, not the phone's error. */
const TOLERANCE = 3 * SECOND;

/** How far the server's clock is ahead of the phone's. */
export const clockOffset = createStore(() => 0);

/** The time by the server's clock. Use it in place of `Date.now`. */
export const serverNow = (): number => Date.now() + clockOffset.getState();

export const hearServerTime = (at: number): void => {
  if (Math.abs(at - serverNow()) > TOLERANCE) {
    clockOffset.setState(at - Date.now());
  }
};
