import { mapValues, range, sumBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import {
  and,
  collection,
  documentId,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import * as lists from '../../src/domain/lists';
import { LIMITS } from '../../src/domain/limits';
import { ROLE_DEFAULTS, ROLES } from '../../src/domain/permissions';
import { waitingIn } from '../../src/domain/queues';
import { pinned } from '../../src/domain/selection';
import { missingIndexes } from '../emulator/indexes';
import { freshId, openSandbox, outcomeOf, RULES } from './sandbox';
import { staff } from './school';

const NOW = Date.now();
const TEACHING = ['mentor', 'branch_manager'];
const TICKETS = ['branch_manager', 'support'];

/** Every selection, by the name of what builds it, with the roles that may run it. */
const SELECTIONS = [
  ['sessionsOn', TEACHING, viewer => lists.sessionsOn(viewer, NOW)],
  [
    'sessionsOn as counted',
    TEACHING,
    viewer => waitingIn('sessions', viewer, NOW),
  ],
  ['rostersOn', TEACHING, viewer => lists.rostersOn(viewer, NOW)],
  ['lessonsOn', TEACHING, viewer => lists.lessonsOn(viewer, NOW)],
  ['untakenSessions', TEACHING, viewer => lists.untakenSessions(viewer, NOW)],
  [
    'groupSessions',
    TEACHING,
    viewer => lists.groupSessions(viewer, 'maths', NOW),
  ],
  ['groupsOf', TEACHING, lists.groupsOf],
  ['owedFeedback', ['mentor'], lists.owedFeedback],
  ['feedbackFor', ['mentor'], viewer => lists.feedbackFor(viewer, 'monday')],
  ['pendingBookings', ['branch_manager'], lists.pendingBookings],
  ['openModeration', ['moderator'], lists.openModeration],
  [
    'openModeration of one kind',
    ['moderator'],
    viewer => pinned(lists.openModeration(viewer), 'kind', 'submission'),
  ],
  ...['open', 'answered', 'closed'].map(status => [
    `ticketsIn ${status}`,
    TICKETS,
    viewer => lists.ticketsIn(viewer, status),
  ]),
  ...['pending', 'flagged'].map(status => [
    `paymentsIn ${status}`,
    ['finance'],
    viewer => lists.paymentsIn(viewer, status),
  ]),
  ['alertsOf', ROLES, lists.alertsOf],
];

/** The emulator lets a query look up 20 documents and production 10, so 10 are spent first. */
const TEN_LOOKUPS = range(10)
  .map(id => `!exists(at('spent', '${id}'))`)
  .join(' && ');
const AS_IN_PRODUCTION = RULES.replace(
  /(allow (?:read|list): if )([^;]+)/g,
  `$1${TEN_LOOKUPS} && ($2)`,
);

let sandbox;
beforeAll(async () => {
  sandbox = await openSandbox();
  await sandbox.enforce(AS_IN_PRODUCTION);
});
afterAll(() => sandbox.close());

const hire = async (role, branchCount) => {
  const userId = freshId();
  const permissions = ROLE_DEFAULTS[role];
  const branchIds = range(branchCount).map(freshId);
  await sandbox.store(staff(userId, permissions, branchIds));
  const branches = branchIds.map((id, index) => ({
    id,
    timeZone: index % 2 ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati',
  }));
  return { userId, permissions, branches };
};

const pageOf = (viewer, selection, ...cursor) =>
  getDocs(
    query(
      collection(sandbox.phoneOf(viewer.userId), selection.collection),
      or(
        ...selection.anyOf.map(clauses =>
          and(...clauses.map(clause => where(...clause))),
        ),
      ),
      ...[...selection.orderBy, documentId()].map(field =>
        orderBy(field, selection.direction),
      ),
      limit(selection.pageSize + 1),
      ...cursor,
    ),
  );

/** One document for each branch of a selection, up to a page of them. */
const rowsOf = selection =>
  Object.fromEntries(
    selection.anyOf.slice(0, selection.pageSize).map(clauses => {
      const row = {};
      selection.orderBy.forEach(field => set(row, field, NOW));
      clauses.forEach(([field, , value]) => set(row, field, value));
      return [`${selection.collection}/${freshId()}`, row];
    }),
  );

const pathsOf = page => page.docs.map(row => row.ref.path);

test('every list has a selection here', () => {
  const covered = new Set(SELECTIONS.map(([name]) => name.split(' ')[0]));

  expect(new Set(covered)).toEqual(new Set(Object.keys(lists)));
});

describe.each(SELECTIONS)('%s', (_name, roles, select) => {
  test.each(
    roles.flatMap(role =>
      [1, 2, LIMITS.branchesPerUser].map(count => [role, count]),
    ),
  )(
    'pages, within limits and on an index, for a %s with %i branches',
    async (role, count) => {
      const viewer = await hire(role, count);
      const selection = select(viewer);
      const rows = rowsOf(selection);
      await sandbox.store(rows);

      const first = await pageOf(viewer, selection);
      const rest = await pageOf(viewer, selection, startAfter(first.docs[0]));
      await sandbox.store(mapValues(rows, () => null));
      expect(pathsOf(first).sort()).toEqual(Object.keys(rows).sort());
      expect(pathsOf(rest)).toEqual(pathsOf(first).slice(1));

      // Production's limits on a query; the last sort is by document id.
      const filters = sumBy(selection.anyOf, clauses => clauses.length);
      expect(selection.anyOf.length).toBeLessThanOrEqual(30);
      expect(filters + selection.orderBy.length + 1).toBeLessThanOrEqual(100);
      expect(
        await missingIndexes(
          process.env.FIRESTORE_EMULATOR_HOST,
          sandbox.projectId,
        ),
      ).toEqual([]);
    },
  );

  test('is refused to every other role, and in the name of someone else', async () => {
    for (const role of ROLES) {
      const viewer = await hire(role, 1);
      const subject = roles.includes(role) ? await hire(role, 1) : viewer;
      expect(await outcomeOf(pageOf(viewer, select(subject)))).toBe('refused');
    }
  });
});
