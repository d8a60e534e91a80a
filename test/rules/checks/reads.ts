import assert from 'node:assert/strict';
import { mapValues, uniq, without } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore/lite';
import { PERMISSIONS } from '../../../src/domain/permissions';
import { WHOLE_SCHOOL } from '../../../src/domain/rows';
import { OPENED_BY } from '../expectations';
import { createSample } from '../samples';
import { allowedOf, freshId, outcomeOf } from '../sandbox';
import { registerWithRecords, sessionWithRoster, staff } from '../school';
import { checksOf } from './check';

const GUARDED = uniq(Object.values(OPENED_BY).flat());

const keysTo = collection =>
  PERMISSIONS.filter(permission => OPENED_BY[permission].includes(collection));

const getting = (collection, storedFor) => ids => ({
  stored: storedFor(ids),
  request: db => getDoc(doc(db, collection, ids.id)),
});

const gettingEach = (collection, table) =>
  checksOf(
    collection,
    mapValues(table, scenes =>
      mapValues(scenes, storedFor => getting(collection, storedFor)),
    ),
  );

const dismissed = me => ({
  ...staff(me, PERMISSIONS),
  [`staffUsers/${me}`]: null,
});

/** Hires someone with a document of their own, and gives their way to read it. */
const hireReader = async ({ store, phoneOf }, collection, permissions) => {
  const me = freshId();
  const { path, stored } = createSample(collection, freshId(), me);
  await store({ ...staff(me, permissions), ...stored });
  return { me, read: () => getDoc(doc(phoneOf(me), path)) };
};

const permissionChecks = collection => [
  {
    about: collection,
    name: `read with any one of ${keysTo(collection).join(', ')}`,
    run: async sandbox =>
      assert.deepEqual(
        await allowedOf(PERMISSIONS, async permission =>
          (await hireReader(sandbox, collection, [permission])).read(),
        ),
        new Set(keysTo(collection)),
      ),
  },
  {
    about: collection,
    name: 'closed to the same sign-in as soon as the permission is revoked',
    run: async sandbox => {
      const { me, read } = await hireReader(sandbox, collection, PERMISSIONS);
      assert.equal(await outcomeOf(read()), 'allowed');
      await sandbox.store(
        staff(me, without(PERMISSIONS, ...keysTo(collection))),
      );
      assert.equal(await outcomeOf(read()), 'refused');
    },
  },
  ...gettingEach(collection, {
    allowed: {
      'a missing document': ({ me }) => staff(me, keysTo(collection)),
    },
    refused: {
      'a missing document, without the permission': ({ me }) =>
        staff(me, without(PERMISSIONS, ...keysTo(collection))),
      'a missing document, once dismissed': ({ me }) => dismissed(me),
    },
  }),
];

const forWholeSchool = (collection, id) => ({
  [`${collection}/${id}`]: { derived: { branchId: WHOLE_SCHOOL } },
});

export const readChecks = [
  ...GUARDED.flatMap(permissionChecks),
  ...gettingEach('alerts', {
    allowed: { 'a missing document': ({ me }) => staff(me, []) },
    refused: {
      'a missing document, once dismissed': ({ me }) => dismissed(me),
    },
  }),
  ...gettingEach('registers', {
    allowed: {
      "their session's register that a manager took": ({ me, id }) => ({
        ...staff(me, ['session.read']),
        ...sessionWithRoster(id, me),
        ...registerWithRecords(id, 'manager'),
      }),
    },
    refused: {
      'their register of a session that went to a colleague': ({ me, id }) => ({
        ...staff(me, ['session.read']),
        ...sessionWithRoster(id, 'colleague'),
        ...registerWithRecords(id, me),
      }),
    },
  }),
  ...gettingEach('moderationItems', {
    allowed: {
      "the whole school's item, with no branch": ({ me, id }) => ({
        ...staff(me, ['moderation.read'], []),
        ...forWholeSchool('moderationItems', id),
      }),
    },
    refused: {
      "the whole school's item, without the permission": ({ me, id }) => ({
        ...staff(me, ['ticket.read']),
        ...forWholeSchool('moderationItems', id),
      }),
      "the whole school's item, once dismissed": ({ me, id }) => ({
        ...dismissed(me),
        ...forWholeSchool('moderationItems', id),
      }),
    },
  }),
  ...[
    'lessons',
    'feedback',
    'bookings',
    'moderationItems',
    'tickets',
    'paymentItems',
  ].flatMap(collection =>
    gettingEach(collection, {
      refused: {
        'an item that the server has not completed': ({ me, id }) => ({
          ...staff(me, PERMISSIONS),
          [`${collection}/${id}`]: { mentorId: me },
        }),
      },
    }),
  ),
];
