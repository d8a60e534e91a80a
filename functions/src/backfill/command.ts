/** `npm run backfill -- --project ID [--dry-run]` */
import { parseArgs } from 'node:util';
import { sumBy } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { backfill } from './backfill';

const USAGE = 'npm run backfill -- --project ID [--dry-run]';

const main = async () => {
  const { project: projectId, 'dry-run': dryRun } = parseArgs({
    options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
  }).values;
  if (!projectId) {
    throw new Error(`Name the Firebase project: ${USAGE}`);
  }
  const written = dryRun ? 'to write' : 'written';
  const { totals, unusable } = await backfill(
    getFirestore(initializeApp({ projectId })),
    {
      dryRun,
      onProgress: ({ collection, checked, changed }) =>
        console.log(`${collection}: ${checked} checked, ${changed} ${written}`),
    },
  );
  for (const { path, problem } of unusable) {
    console.log(`Cannot use ${path}: ${problem}`);
  }
  const count = sumBy(totals, ({ changed }) => changed);
  console.log(`Done: ${count} ${written}, ${unusable.length} unusable`);
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
