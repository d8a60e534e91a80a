import { hash } from 'node:crypto';
import { callable } from './callable';
import { docRef } from './stored';
import { transact } from './transact';

/** One document a token, so that registering it takes it from whoever had the phone before. */
const tokenRef = (token: string) => docRef('pushTokens', hash('sha256', token));

export const registerPushToken = callable(
  'registerPushToken',
  async ({ token, language }, { userId }) => {
    await tokenRef(token).set({
      token,
      userId,
      language: language ?? 'en',
      updatedAt: new Date(),
    });
    return {};
  },
);

export const unregisterPushToken = callable(
  'unregisterPushToken',
  ({ token }, { userId }) =>
    transact(async transaction => {
      const stored = await transaction.get(tokenRef(token));
      if (stored.get('userId') === userId) {
        transaction.delete(stored.ref);
      }
      return {};
    }),
);
