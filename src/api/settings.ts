import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** Sees the services before their first request, to give them other addresses. */
  prepare?: (services: FirebaseServices) => void;
}

/** Holds the one secret that the app has: the signed-in user's tokens. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}
