/** How the workbench and the browser tests work a phone from outside. */
import type { PushMessage } from '../../src/notifications/PushChannel';
import type { PushPermission } from '../standIns/localPush';

/** The phone's own settings as the app starts. `none` is a build with no push channel. */
export interface Switches {
  airplane: boolean;
  push: PushPermission | 'none';
}

export interface Login {
  email: string;
  password: string;
}

/** Sent to the app's window as a message. */
export type Command =
  | { type: 'airplane'; on: boolean }
  | { type: 'pushPermission'; permission: PushPermission }
  | { type: 'push'; message: PushMessage }
  | { type: 'signIn'; login: Login };

export const appAddress = (origin: string, { airplane, push }: Switches) =>
  `${origin}/app/?push=${push}${airplane ? '&airplane' : ''}`;

export const switchesIn = (address: string): Switches => {
  const query = new URL(address).searchParams;
  const push = query.get('push');
  return {
    airplane: query.has('airplane'),
    push: push === 'denied' || push === 'none' ? push : 'granted',
  };
};

/** Each phone is an origin of its own, which also gives it its own storage. */
export const pushTokenOf = (origin: string) => `local-${new URL(origin).host}`;
