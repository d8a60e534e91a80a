/** How the workbench and the browser tests work a phone from outside. */
import type { PushMessage } from '../../src/notifications/PushChannel';
import type { PushPermission } from '../standIns/localPush';

/** The phone's own settings as the app starts. `none` is a build with no push channel. */
export interface Switches {
  airplane: boolean;
  push: PushPermission | 'none';
}

/** The performance mark set after the modules are evaluated and before the first render. */
export const CODE_LOADED_MARK = 'code-loaded';

export interface Login {
  email: string;
  password: string;
}

/** Sent to the app's window as a message. */
export type Command =
  | { type: 'airplane'; on: boolean }
  | { type: 'pushPermission'; permission: PushPermission }
  | { type: 'push'; message: PushMessage };

/** With a login, the app opens signed out and its form is filled in. */
export const appAddress = (
  origin: string,
  { airplane, push }: Switches,
  login?: Login,
) =>
  `${origin}/app/?${new URLSearchParams({
    push,
    ...(airplane && { airplane: 'on' }),
    ...(login && { email: login.email, password: login.password }),
  })}`;

export const readAddress = (address: string): Switches & { login?: Login } => {
  const { airplane, push, email, password } = Object.fromEntries(
    new URL(address).searchParams,
  );
  return {
    airplane: airplane === 'on',
    push: push === 'denied' || push === 'none' ? push : 'granted',
    login: email && password ? { email, password } : undefined,
  };
};

/** Each phone is an origin of its own, which also gives it its own storage. */
export const pushTokenOf = (origin: string) => `local-${new URL(origin).host}`;
