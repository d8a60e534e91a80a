import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE } from '../domain/time';
import { clockOffset, serverNow } from '../utils/clock';

const thisMinute = () => Math.floor(serverNow() / MINUTE) * MINUTE;

const subscribe = (onChange: () => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, thisMinute() + MINUTE - serverNow());
    onChange();
  };
  const stops = [
    clockOffset.subscribe(tick),
    focusManager.subscribe(tick),
    () => clearTimeout(timer),
  ];
  tick();
  return () => stops.forEach(stop => stop());
};

/** The server's time, to the minute. */
export const useNow = (): number => useSyncExternalStore(subscribe, thisMinute);
