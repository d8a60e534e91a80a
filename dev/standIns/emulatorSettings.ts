import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseSettings } from '../../src/api/settings';
import { DEV_PORTS, PROJECT, type Ports } from '../addresses';

export const emulatorSettings = (
  host: string,
  ports: Ports = DEV_PORTS,
): FirebaseSettings => ({
  options: { projectId: PROJECT, apiKey: 'emulator', appId: 'emulator' },
  prepare: ({ auth, db, functions }) => {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  },
});
