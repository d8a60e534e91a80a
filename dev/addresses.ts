import config from '../test/emulator/firebase.json';

/** A `demo-` project exists only in the emulators, so nothing can reach a real one. */
export const PROJECT = 'demo-bugun';
export const LOOPBACK = '127.0.0.1';

export interface Ports {
  auth: number;
  firestore: number;
  functions: number;
}

/** Where `npm run dev` puts the emulators. Tests take free ports. */
export const DEV_PORTS: Ports = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};

export const WEB_PORTS = { workbench: 5173, phones: [5174, 5175] };
