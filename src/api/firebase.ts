import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { REGION } from '../domain/calls';
import { splitPersistence } from './persistence';
import type {
  FirebaseServices,
  FirebaseSettings,
  SecretStore,
} from './settings';

let connected: (FirebaseServices & { secrets: SecretStore }) | undefined;

export const connectFirebase = (
  { options, prepare }: FirebaseSettings,
  secrets: SecretStore,
): void => {
  // Firestore would log every failed request, with students' marks in it. The app reports failures itself.
  setLogLevel('silent');
  const app = initializeApp(options);
  connected = {
    auth: initializeAuth(app, { persistence: splitPersistence(secrets) }),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
    secrets,
  };
  prepare?.(connected);
};

export const services = () => {
  if (!connected) {
    throw new Error('connectFirebase must be called first');
  }
  return connected;
};
