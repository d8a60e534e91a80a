import { LOOPBACK, PROJECT, type Ports } from '../../dev/addresses';

/** Points the Admin SDK, and the tests, at a set of emulators. */
export const environmentFor = (ports: Ports) => ({
  GCLOUD_PROJECT: PROJECT,
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${ports.functions}`,
});

const portIn = (name: keyof ReturnType<typeof environmentFor>) =>
  Number(process.env[name]?.split(':').at(-1));

/** The emulators that the environment already points at, if it names all three. */
export const runningEmulators = (): Ports | undefined => {
  const ports = {
    auth: portIn('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: portIn('FIRESTORE_EMULATOR_HOST'),
    functions: portIn('FUNCTIONS_EMULATOR_HOST'),
  };
  return Object.values(ports).every(Boolean) ? ports : undefined;
};
