import { completed } from '../support/eventually';
import { addCaller, outcomeOf } from '../support/outcomes';
import {
  addBranch,
  addPayment,
  addStudent,
  db,
  newId,
  put,
  read,
} from '../support/panel';

const CONFIRM = { decision: 'confirmed' };
const FLAG = { decision: 'flagged', reason: 'No receipt' };

let branch, kamola, rustam;

beforeAll(async () => {
  branch = await addBranch();
  kamola = await addCaller('finance', branch);
  rustam = await addCaller('finance', branch);
});

const addStudentWithBalance = async amountMinor => {
  const student = await addStudent(branch);
  await put('balances', {
    id: student.id,
    studentId: student.id,
    amountMinor,
    currency: 'UZS',
    readAt: new Date(0),
  });
  return student;
};
const getBalance = ({ id }) => kamola.call('getBalance', { studentId: id });
const balanceOf = async student => (await getBalance(student)).amountMinor;
const decide = (who, payment, input) =>
  outcomeOf(who.decide('decidePayment', payment, input));

test('a balance carries the time at which it was read', async () => {
  const student = await addStudentWithBalance(-35_000_050);
  const before = Date.now();
  const { readAt, ...balance } = await getBalance(student);
  expect(balance).toEqual({
    studentId: student.id,
    amountMinor: -35_000_050,
    currency: 'UZS',
  });
  expect(Date.parse(readAt)).toBeGreaterThanOrEqual(before);
});

test('no balance on record is not a balance of 0, and the first payment opens one', async () => {
  const student = await addStudent(branch);
  expect(await balanceOf(await addStudentWithBalance(0))).toBe(0);
  expect(await outcomeOf(getBalance(student))).toBe('not-found: no-balance');
  expect(await outcomeOf(getBalance({ id: newId() }))).toBe(
    'not-found: not-found',
  );
  await decide(
    kamola,
    await addPayment(student, { amountMinor: 150 }),
    CONFIRM,
  );
  expect(await balanceOf(student)).toBe(150);
});

test('a double tap on Confirm credits 120,000,000 tiyin once', async () => {
  const student = await addStudentWithBalance(-20_000_000);
  const payment = await addPayment(student, { amountMinor: 120_000_000 });
  const tap = { ...CONFIRM, operationId: newId() };
  const outcomes = await Promise.all(
    [tap, tap, CONFIRM].map(input => decide(kamola, payment, input)),
  );
  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect(await balanceOf(student)).toBe(100_000_000);
});

test('a flag credits nothing, and only someone who saw it can confirm over it', async () => {
  const student = await addStudentWithBalance(0);
  const payment = await addPayment(student, { amountMinor: 500 });
  const resolve = { ...CONFIRM, from: 'flagged' };
  expect(await decide(kamola, payment, FLAG)).toBe('ok');
  expect(await decide(rustam, payment, CONFIRM)).toBe(
    'failed-precondition: already-handled',
  );
  expect(await read('paymentItems', payment.id)).toMatchObject({
    status: 'flagged',
    reason: 'No receipt',
  });
  expect(await balanceOf(student)).toBe(0);

  expect(await decide(rustam, payment, resolve)).toBe('ok');
  expect(await decide(kamola, payment, resolve)).toBe(
    'failed-precondition: already-handled',
  );
  const { status, decidedBy, reason } = await read('paymentItems', payment.id);
  expect([status, decidedBy, reason]).toEqual([
    'confirmed',
    rustam.id,
    undefined,
  ]);
  expect(await balanceOf(student)).toBe(500);
});

test('a payment that the panel writes back to pending is credited only by what changed', async () => {
  const student = await addStudentWithBalance(0);
  const payment = await addPayment(student);
  for (const amountMinor of [500, 500, 450]) {
    await put('paymentItems', { ...payment, amountMinor });
    expect(await decide(kamola, payment, CONFIRM)).toBe('ok');
    expect(await balanceOf(student)).toBe(amountMinor);
  }
});

test('a malformed balance is neither shown nor overwritten, and the refusal holds no amount', async () => {
  const student = await addStudentWithBalance('7654321');
  await expect(getBalance(student)).rejects.toMatchObject({
    details: { reason: 'malformed' },
    message: expect.not.stringContaining('7654321'),
  });
  expect(await decide(kamola, await addPayment(student), CONFIRM)).toBe(
    'failed-precondition: malformed',
  );
  expect((await read('balances', student.id)).amountMinor).toBe('7654321');
});

test("a deleted student's payment can be flagged but not credited", async () => {
  const student = await addStudent(branch);
  const payment = await addPayment(student);
  await completed('paymentItems', payment.id);
  await db.doc(`students/${student.id}`).delete();
  expect(await decide(kamola, payment, CONFIRM)).toBe('not-found: not-found');
  expect(await decide(kamola, payment, FLAG)).toBe('ok');
  expect(await read('balances', student.id)).toBeUndefined();
});
