import { create } from 'zustand';
import { appAddress, type Login, type Switches } from '../app/controls';
import type { Signal } from '../server/signals';
import type { PushPermission } from '../standIns/localPush';

interface PhoneState extends Switches {
  push: PushPermission;
  signal: Signal;
  /** The app's current run. A new one reloads the frame. */
  run: { id: number; address: string };
}

const originOf = (port: number) => `http://${window.location.hostname}:${port}`;

const usePhoneStates = create<Record<number, PhoneState>>(() => ({}));

const newState = (port: number): PhoneState => {
  const switches = { airplane: false, push: 'granted' } as const;
  return {
    ...switches,
    signal: 'good',
    run: { id: 0, address: appAddress(originOf(port), switches) },
  };
};

export const usePhones = (ports: number[]) => {
  const states = usePhoneStates();
  return ports.map((port, index) => {
    const state = states[port] ?? newState(port);
    const set = (change: Partial<PhoneState>) =>
      usePhoneStates.setState({ [port]: { ...state, ...change } });
    return {
      ...state,
      port,
      name: `Phone ${index + 1}`,
      set,
      restart: (login?: Login) =>
        set({
          run: {
            id: state.run.id + 1,
            address: appAddress(originOf(port), state, login),
          },
        }),
    };
  });
};

export type Phone = ReturnType<typeof usePhones>[number];
