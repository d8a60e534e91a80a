import { noop } from 'es-toolkit';
import {
  onAuthStateChanged,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { failedFor } from '../domain/failure';
import { SECOND } from '../domain/time';
import { services } from './firebase';
import { request } from './request';

/** Auth takes two round trips. */
const SIGN_IN_DEADLINE = 15 * SECOND;

export const proveIdentity = (email: string, password: string) =>
  request(
    () => signInWithEmailAndPassword(services().auth, email, password),
    SIGN_IN_DEADLINE,
  );

export const dropIdentity = async (): Promise<void> => {
  const { auth, secrets } = services();
  // signOut queues behind Auth's start-up check, which takes a minute with no signal.
  signOut(auth).catch(noop);
  await secrets.erase();
};

/** Succeeds for an unknown address too, so that it gives no account away. */
export const sendResetMail = async (
  email: string,
  language: string,
): Promise<void> => {
  const { auth } = services();
  auth.languageCode = language;
  await request(() => sendPasswordResetEmail(auth, email)).catch(error => {
    if (!failedFor(error, 'wrong-login')) {
      throw error;
    }
  });
};

export const getAuthUserId = (): string | null =>
  services().auth.currentUser?.uid ?? null;

export const watchIdentity = (
  onUser: () => void,
  onToken: () => void,
): void => {
  const { auth } = services();
  onAuthStateChanged(auth, onUser);
  onIdTokenChanged(auth, user => user && onToken());
};
