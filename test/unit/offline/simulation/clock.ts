import { START_TIME } from '../../support/builders';

/** `Date.now()` is the device's time. Requires Jest's fake timers. */
export class Clock {
  deviceSkewMs = 0;

  constructor() {
    jest.setSystemTime(START_TIME);
  }

  getServerTime() {
    return Date.now() - this.deviceSkewMs;
  }

  /** `jest.clearAllTimers` also resets the time, so this restores it. */
  clearTimers() {
    const deviceTime = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(deviceTime);
  }

  shiftDeviceTime(shiftMs: number) {
    this.deviceSkewMs += shiftMs;
    jest.setSystemTime(Date.now() + shiftMs);
  }
}
