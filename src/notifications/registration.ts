import { noop, withTimeout } from 'es-toolkit';
import { callServer } from '../api/callables';
import { reachable } from '../api/request';
import type { Language } from '../domain/languages';
import { SECOND } from '../domain/time';
import type { PushChannel } from './PushChannel';

/** Signing out waits no longer than this for the server, or for the channel. */
const FAREWELL = 2 * SECOND;

export const joinPush = async (push: PushChannel, language: Language) =>
  callServer('registerPushToken', { token: await push.getToken(), language });

/** Never fails: a push that still comes is addressed to its user, and dropped for any other. */
export const leavePush = async (
  push: PushChannel,
  signedIn: boolean,
): Promise<void> => {
  if (signedIn && reachable.getState()) {
    await withTimeout(
      async () =>
        callServer('unregisterPushToken', { token: await push.getToken() }),
      FAREWELL,
    ).catch(noop);
  }
  await withTimeout(() => push.unregister(), FAREWELL).catch(noop);
};
