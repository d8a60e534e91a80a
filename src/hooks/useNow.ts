import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE } from '../domain/time';
import { clockOffset, serverNow } from '../utils/clock';

const getCurrentMinute = () => Math.floor(serverNow() / MINUTE) * MINUTE;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** One timer serves every subscriber, and runs only while there is one. */
const resetTimer = () => {
  if (timer !== undefined) {
    clearTimeout(timer);
  }
  timer =
    listeners.size > 0
      ? setTimeout(notifyListeners, getCurrentMinute() + MINUTE - serverNow())
      : undefined;
};

const notifyListeners = () => {
  resetTimer();
  listeners.forEach(listener => listener());
};

clockOffset.subscribe(notifyListeners);
focusManager.subscribe(notifyListeners);

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  if (listeners.size === 1) {
    resetTimer();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      resetTimer();
    }
  };
};

/** The server's time, to the minute. */
export const useNow = (): number =>
  useSyncExternalStore(subscribe, getCurrentMinute);
