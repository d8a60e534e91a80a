import { missingIndexes } from '../emulator/indexes';
import { openSandbox } from './sandbox';

const missingAfter = async (collection, narrow) => {
  const { server, projectId, close } = await openSandbox();
  await narrow(server.collection(collection)).get();
  await close();
  return missingIndexes(process.env.FIRESTORE_EMULATOR_HOST, projectId);
};

const mine = alerts => alerts.where('recipientId', '==', 'me');

test.each([
  ['a declared index', alerts => mine(alerts).orderBy('createdAt', 'desc')],
  ['equalities alone', alerts => mine(alerts).where('read', '==', false)],
  ['one field', mine],
])('nothing is missing for %s', async (_name, narrow) => {
  expect(await missingAfter('alerts', narrow)).toEqual([]);
});

test('a sort in the other direction needs its own index', async () => {
  expect(
    await missingAfter('alerts', alerts => mine(alerts).orderBy('createdAt')),
  ).toEqual([
    'alerts: recipientId ASCENDING, createdAt ASCENDING, __name__ ASCENDING',
  ]);
});

test('equalities need an index if one is on an exempt field', async () => {
  expect(
    await missingAfter('rosters', rosters =>
      rosters
        .where('branchId', '==', 'chilonzor')
        .where('studentIds', 'array-contains', 'malika'),
    ),
  ).toEqual([
    'rosters: branchId ASCENDING, studentIds CONTAINS, __name__ ASCENDING',
  ]);
});
