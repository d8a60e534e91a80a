import { Filter, getFirestore, type Query } from 'firebase-admin/firestore';
import { instant } from '../../../src/domain/fields';
import { QUEUES, queuesOf, waitingIn } from '../../../src/domain/queues';
import type { Selection } from '../../../src/domain/selection';
import { atBranch } from '../../../src/domain/viewer';
import { branchesOf } from './branches';
import { callable } from './callable';
import { demandBranch } from './caller';

const WAITING_SINCE = 'derived.waitingSince';

/** Ordered as the list is: Firestore leaves out a document that lacks a field it sorts by. */
const queryOf = ({ collection, anyOf, orderBy, direction }: Selection) =>
  orderBy.reduce<Query>(
    (query, field) => query.orderBy(field, direction),
    getFirestore()
      .collection(collection)
      .where(
        Filter.or(
          ...anyOf.map(clauses =>
            Filter.and(
              ...clauses.map(([field, is, value]) =>
                Filter.where(field, is, value),
              ),
            ),
          ),
        ),
      ),
  );

const countOf = async (selection: Selection) =>
  (await queryOf(selection).count().get()).data().count;

const oldestOf = async (selection: Selection) => {
  const { docs } = await queryOf({
    ...selection,
    orderBy: [WAITING_SINCE],
    direction: 'asc',
  })
    .select(WAITING_SINCE)
    .limit(1)
    .get();
  return instant.safeParse(docs[0]?.get(WAITING_SINCE)).data;
};

export const boardCounts = callable(
  'boardCounts',
  async ({ branchId }, caller) => {
    if (branchId) {
      demandBranch(caller, branchId);
    }
    const branches = await branchesOf(caller);
    const viewer = atBranch({ ...caller, branches }, branchId);
    const countedAt = Date.now();

    const tiles = await Promise.all(
      queuesOf(viewer).map(async name => {
        const selection = waitingIn(name, viewer, countedAt);
        // To Firestore, a filter with no alternatives selects everything.
        if (selection.anyOf.length === 0) {
          return { name, count: 0 };
        }
        const [count, since] = await Promise.all([
          countOf(selection),
          QUEUES[name].shared ? oldestOf(selection) : undefined,
        ]);
        return { name, count, since };
      }),
    );

    return {
      counts: Object.fromEntries(tiles.map(({ name, count }) => [name, count])),
      oldest: Object.fromEntries(
        tiles.flatMap(({ name, since }) =>
          since === undefined ? [] : [[name, since]],
        ),
      ),
      countedAt,
    };
  },
);
