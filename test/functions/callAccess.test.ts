import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { CALLS } from '../../src/domain/calls';
import { PERMISSIONS, ROLES } from '../../src/domain/permissions';
import { callerFor } from '../support/callers';
import { outcomeOf } from '../support/outcomes';
import {
  addBooking,
  addBranch,
  addGroup,
  addPayment,
  addReport,
  addSession,
  addStaff,
  addStudent,
  addTicket,
  auth,
  db,
  newId,
  put,
} from '../support/panel';

const long = length => 'x'.repeat(length);
const decisionOn = (collection, add, input) => async school => {
  const { id } = await add(school);
  return {
    input: { id, operationId: randomUUID(), ...input },
    item: db.collection(collection).doc(id),
  };
};
const NO_OPERATION = [
  [{ id: undefined }, /^id: .*expected string/],
  [{ id: 'a/b/c' }, /^id: Not a document id/],
  [{ operationId: long(65) }, /^operationId: .*64/],
  [{ operationId: 'one two' }, /^operationId: .*letters, digits and dashes/],
];
const pushToken = {
  roles: ROLES,
  make: () => ({ input: { token: randomUUID(), language: 'uz' } }),
  faults: [
    [{ token: '' }, /^token: Too small/],
    [{ token: long(4097) }, /^token: .*4096/],
    [{ language: 'de' }, /^language: .*"uz"/],
  ],
};

/**
 * Per callable: the roles that may call it by default, the permission that
 * allows it, whether it refuses another branch, a good request and bad ones.
 */
const EXPECTED = {
  getPermissionMap: { roles: ROLES, make: () => ({ input: {} }), faults: [] },
  registerPushToken: pushToken,
  unregisterPushToken: pushToken,
  boardCounts: {
    roles: ROLES,
    branchBound: true,
    make: ({ branch }) => ({ input: { branchId: branch.id } }),
    faults: [[{ branchId: 7 }, /^branchId: .*expected string/]],
  },
  searchStudents: {
    roles: ['finance'],
    permission: 'balance.read',
    make: () => ({ input: { query: 'Malika' } }),
    faults: [
      [{ query: long(101) }, /^query: .*at most 100/],
      [{ query: ['Malika'] }, /^query: .*expected string/],
    ],
  },
  getBalance: {
    roles: ['finance'],
    permission: 'balance.read',
    branchBound: true,
    make: ({ student }) => ({ input: { studentId: student.id } }),
    faults: [[{ studentId: '..' }, /^studentId: Not a document id/]],
  },
  decideBooking: {
    roles: ['branch_manager'],
    permission: 'booking.verify',
    branchBound: true,
    make: decisionOn(
      'bookings',
      ({ student, session }) => addBooking(student, session),
      { decision: 'rejected', reason: 'Group is full' },
    ),
    faults: [
      ...NO_OPERATION,
      [{ reason: 'no' }, /^reason: .*at least 5/],
      [{ reason: '  no    ' }, /^reason: .*at least 5/],
      [{ reason: undefined }, /^reason: /],
      [{ reason: '🙂'.repeat(251) }, /^reason: .*at most 500/],
      [{ decision: 'pending' }, /^decision: .*verified/],
    ],
  },
  decideModeration: {
    roles: ['moderator'],
    permission: 'moderation.decide',
    branchBound: true,
    make: decisionOn(
      'moderationItems',
      ({ branch }) => addReport({ branchId: branch.id }),
      { decision: 'approved' },
    ),
    faults: [
      ...NO_OPERATION,
      [{ reason: long(501) }, /^reason: .*at most 500/],
      [{ decision: 'verified' }, /^decision: .*approved/],
    ],
  },
  decidePayment: {
    roles: ['finance'],
    permission: 'payment.decide',
    branchBound: true,
    make: decisionOn('paymentItems', ({ student }) => addPayment(student), {
      decision: 'confirmed',
    }),
    faults: [
      ...NO_OPERATION,
      [{ decision: 'flagged' }, /^reason: /],
      [{ from: 'confirmed' }, /^from: .*flagged/],
    ],
  },
  replyToTicket: {
    roles: ['support'],
    permission: 'ticket.reply',
    branchBound: true,
    make: decisionOn('tickets', ({ student }) => addTicket(student), {
      text: 'Room 204',
    }),
    faults: [
      ...NO_OPERATION,
      [{ text: ' \n ' }, /^text: .*at least 1/],
      [{ text: long(2001) }, /^text: .*at most 2000/],
    ],
  },
  closeTicket: {
    roles: ['support'],
    permission: 'ticket.close',
    branchBound: true,
    make: decisionOn('tickets', ({ student }) => addTicket(student), {
      seenMessages: 1,
    }),
    faults: [...NO_OPERATION, [{ seenMessages: 1.5 }, /^seenMessages: .*int/]],
  },
  changeRoom: {
    roles: ['branch_manager'],
    permission: 'room.change',
    branchBound: true,
    make: decisionOn(
      'sessions',
      ({ group }) => addSession(group, { startsAt: nextFreeDay() }),
      { room: '101' },
    ),
    faults: [...NO_OPERATION, [{ room: long(101) }, /^room: .*at most 100/]],
  },
};

let days = 0;
const nextFreeDay = () => new Date(Date.now() + ++days * 86_400_000);

let school, byRole, nonStaff, elsewhere, changing;

const grant = permissions =>
  db.doc(`permissionMaps/${changing.id}`).update({ permissions });

/** The item as the panel wrote it. */
const getWorkState = async item => ({
  ...(await item?.get())?.data(),
  derived: null,
});

/** Makes the call, and checks that a refusal left the item as it was. */
const attempt = async (call, name, { input, item }) => {
  const before = await getWorkState(item);
  const outcome = await outcomeOf(call(name, input));
  if (outcome !== 'ok') {
    expect(await getWorkState(item)).toEqual(before);
  }
  return outcome;
};

beforeAll(async () => {
  const branch = await addBranch({ rooms: ['101', '204'] });
  const student = await addStudent(branch);
  const staff = await Promise.all(ROLES.map(role => addStaff(role, branch)));
  const group = await addGroup(branch, staff[0], [student]);
  await put('balances', { id: student.id, amountMinor: 0, currency: 'UZS' });
  school = { branch, student, group, session: await addSession(group) };

  byRole = Object.fromEntries(
    await Promise.all(
      staff.map(async user => [user.role, await callerFor(user)]),
    ),
  );
  // A map without a staff record grants nothing.
  const login = {
    uid: newId(),
    email: `${newId()}@school.example`,
    password: randomUUID(),
  };
  await auth.createUser(login);
  await put('permissionMaps', {
    id: login.uid,
    permissions: PERMISSIONS,
    issuedAt: new Date(),
    version: 1,
  });
  nonStaff = await callerFor(login);
  elsewhere = await callerFor(
    await addStaff('branch_manager', await addBranch(), {
      permissions: PERMISSIONS,
    }),
  );
  changing = await addStaff('mentor', branch, { permissions: [] });
  changing.call = await callerFor(changing);
});

test('every callable that the server exports has a row', () => {
  const exported = execFileSync(process.execPath, [
    '--print',
    `Object.entries(require('./functions/lib'))
      .filter(([, exported]) => exported.__endpoint?.callableTrigger ?? exported.__endpoint?.httpsTrigger)
      .map(([name]) => name).sort().join()`,
  ]);
  const rows = Object.keys(EXPECTED).sort();
  expect(String(exported).trim().split(',')).toEqual(rows);
  expect(Object.keys(CALLS).sort()).toEqual(rows);
});

describe.each(Object.entries(EXPECTED))(
  '%s',
  (name, { roles, permission, branchBound, make, faults }) => {
    const DENIED = 'permission-denied: missing-permission';

    test('answers only its roles, in their own branch', async () => {
      const request = await make(school);
      expect(await attempt(await callerFor(), name, request)).toBe(
        'unauthenticated: signed-out',
      );
      expect(await attempt(nonStaff, name, request)).toBe(
        'permission-denied: not-staff',
      );
      expect(await attempt(elsewhere, name, request)).toBe(
        branchBound ? 'permission-denied: other-branch' : 'ok',
      );
      for (const role of ROLES) {
        expect([role, await attempt(byRole[role], name, request)]).toEqual([
          role,
          roles.includes(role) ? 'ok' : DENIED,
        ]);
      }
    });

    test('follows a grant and a revocation at once, whatever the role', async () => {
      await grant(permission ? [permission, 'branch.oversee'] : []);
      expect(await attempt(changing.call, name, await make(school))).toBe('ok');
      const request = await make(school);
      await grant(PERMISSIONS.filter(other => other !== permission));
      expect(await attempt(changing.call, name, request)).toBe(
        permission ? DENIED : 'ok',
      );
    });

    test('refuses bad input by field and cause', async () => {
      const { input, item } = await make(school);
      const before = await getWorkState(item);
      const requests = [
        ['text', /expected object/],
        ...faults.map(([change, message]) => [
          { ...input, ...change },
          message,
        ]),
      ];
      for (const [data, message] of requests) {
        await expect(byRole[roles[0]](name, data)).rejects.toMatchObject({
          code: 'invalid-argument',
          details: { reason: 'bad-input' },
          message: expect.stringMatching(message),
        });
      }
      expect(await getWorkState(item)).toEqual(before);
    });
  },
);
