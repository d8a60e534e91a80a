import path from 'node:path';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { backfill } from '../../functions/src/backfill/backfill';
import {
  startEmulators,
  type EmulatorOptions,
} from '../../test/emulator/emulators';
import { PROJECT } from '../addresses';
import { scratchFolder } from '../script';
import { SEEDED, type School } from './documents';
import { LOGINS } from './logins';
import { writeDocs } from './store';

const fill = async (app: App, school: School) => {
  const db = getFirestore(app);
  await Promise.all(SEEDED.map(name => writeDocs(db, name, school[name])));
  const [fault] = (await backfill(db)).unusable;
  if (fault) {
    throw new Error(`The seed's ${fault.path} is unusable: ${fault.problem}`);
  }
};

const createLogins = (app: App) =>
  Promise.all(
    Object.values(LOGINS).map(({ id, email, password }) =>
      getAuth(app).createUser({ uid: id, email, password }),
    ),
  );

/**
 * Starts the emulators with a school in them. It is written to a Firestore with no
 * functions and then imported, so that no trigger is left waiting to run.
 */
export const startSeededEmulators = async (
  school: School,
  options: Pick<EmulatorOptions, 'ports' | 'settings'> = {},
) => {
  const snapshot = path.join(await scratchFolder(), 'school');
  const bare = await startEmulators({
    only: ['firestore'],
    flags: [`--export-on-exit=${snapshot}`],
  });
  const seeder = initializeApp({ projectId: PROJECT }, 'seeder');
  await fill(seeder, school);
  await deleteApp(seeder);
  await bare.stop();

  const emulators = await startEmulators({
    ...options,
    flags: [`--import=${snapshot}`],
  });
  const app = initializeApp({ projectId: PROJECT }, snapshot);
  await createLogins(app);
  return { ...emulators, db: getFirestore(app) };
};
