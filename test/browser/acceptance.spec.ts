import { FieldValue } from 'firebase-admin/firestore';
import {
  addBranch,
  addStaff,
  addStudent,
  db,
  put,
  read,
} from '../support/panel';
import { expect, test } from './support/fixtures';
import { fetchedAhead, signedIn } from './support/hands';
import { ready, readyClass, serverHas, withBookings } from './support/school';

const editPermissions = (staff, permissions) =>
  db.doc(`permissionMaps/${staff.id}`).update({ permissions });

test('a mentor sees three tiles, and no balance lookup anywhere', async ({
  newPhone,
}) => {
  const phone = await signedIn(newPhone, (await readyClass()).mentor);
  await expect(phone.page.getByTestId(/^tile-/)).toContainText([
    "Today's sessions",
    'Feedback owed',
    'Group lessons today',
  ]);
  await expect(phone.page.getByTestId(/^tile-/)).toHaveCount(3);
  await expect(phone.count('sessions')).toHaveText('1');
  await expect(phone.page.getByRole('tab')).toHaveCount(3);
  await phone.tab('Groups');
  await expect(phone.row('SAT Maths B')).toContainText(
    '3 students · Dilnoza K.',
  );
  await phone.tab('Me');
  await expect(phone.text('Take attendance')).toBeVisible();
  await expect(phone.page.getByText(/balance/i)).toHaveCount(0);
});

test('a granted permission brings its tile at the next sign-in', async ({
  newPhone,
}) => {
  const { mentor } = await withBookings('Aziz Rahimov');
  const phone = await signedIn(newPhone, mentor);
  await expect(phone.tile('bookings')).toHaveCount(0);
  await phone.tab('Me');
  await phone.tap('Sign out');
  await editPermissions(mentor, FieldValue.arrayUnion('booking.verify'));
  await phone.signIn(mentor);
  await expect(phone.count('bookings')).toHaveText('1');
});

test('a tile counts its list, and drops when one is verified', async ({
  newPhone,
}) => {
  const { manager, bookings } = await withBookings(
    'Aziz Rahimov',
    'Nilufar Hamidova',
    'Sardor Aliyev',
  );
  const phone = await signedIn(newPhone, manager);
  await expect(phone.count('bookings')).toHaveText('3');
  await phone.tile('bookings').tap();
  await expect(phone.rows).toHaveCount(3);
  await phone.open('Aziz Rahimov');
  await expect(phone.text('+998 90 123 45 67')).toBeVisible();
  await phone.tap('Verify');
  await expect(phone.rows).toHaveCount(2);
  await phone.back();
  await expect(phone.count('bookings')).toHaveText('2');
  await serverHas('bookings', bookings[0].id, {
    status: 'verified',
    decidedBy: manager.id,
  });
});

test('"no" is too short a reason to reject a booking', async ({ newPhone }) => {
  const { manager, bookings } = await withBookings('Aziz Rahimov');
  const phone = await signedIn(newPhone, manager);
  await phone.tile('bookings').tap();
  await phone.open('Aziz Rahimov');
  await phone.tap('Reject');
  await phone.field('Reason').fill('  no   ');
  await phone.confirm('Reject');
  await expect(phone.text('Write at least 5 characters')).toBeVisible();
  expect((await read('bookings', bookings[0].id)).status).toBe('pending');

  await phone.field('Reason').fill('No seats left');
  await phone.confirm('Reject');
  await expect(phone.text('No bookings to verify')).toBeVisible();
  await serverHas('bookings', bookings[0].id, {
    status: 'rejected',
    reason: 'No seats left',
  });
});

test('a list opened offline shows its cached rows, and says so', async ({
  newPhone,
}) => {
  const phone = await signedIn(newPhone, (await readyClass()).mentor);
  await phone.tile('sessions').tap();
  await expect(phone.row('SAT Maths B')).toContainText('Room 204 · Dilnoza K.');
  await phone.back();
  await phone.airplane(true);
  await phone.tile('sessions').tap();
  await expect(phone.row('SAT Maths B')).toBeVisible();
  await expect(phone.text(/^Offline, data from \d\d:\d\d$/)).toBeVisible();
});

test('offline, a balance is the last known figure, and none after a restart', async ({
  newPhone,
}) => {
  const branch = await addBranch();
  const student = await ready(
    'students',
    addStudent(branch, { fullName: 'Otabek Gʻulomov' }),
  );
  await put('balances', {
    id: student.id,
    studentId: student.id,
    amountMinor: -45_000_000,
    currency: 'UZS',
  });
  const phone = await signedIn(newPhone, await addStaff('finance', branch));
  const search = async () => {
    await phone.tap(/^Balance lookup/);
    await phone.field('Name or phone number').fill('Гуломов');
  };
  await search();
  await phone.tap(/Otabek Gʻulomov/);
  await expect(phone.text('−450,000 UZS')).toBeVisible();
  await expect(phone.text('Owes the school')).toBeVisible();
  const time = (await phone.text(/^As of/).innerText()).slice(-5);

  await phone.back();
  await phone.airplane(true);
  await search();
  await phone.tap(/Otabek Gʻulomov/);
  await expect(phone.text(`Last known figure as of ${time}`)).toBeVisible();
  await expect(phone.text('−450,000 UZS')).toBeVisible();

  await phone.restart();
  await search();
  await expect(phone.text('No connection')).toBeVisible();
  await expect(phone.page.getByText(/UZS|Otabek/)).toHaveCount(0);
});

test('a revoked permission says "Your access changed" and takes the button away', async ({
  newPhone,
}) => {
  const { manager, bookings } = await withBookings('Aziz Rahimov');
  const phone = await signedIn(newPhone, manager);
  await phone.tile('bookings').tap();
  await phone.open('Aziz Rahimov');
  await expect(phone.button('Verify')).toBeVisible();
  await editPermissions(manager, FieldValue.arrayRemove('booking.verify'));
  await phone.tap('Verify');
  await expect(phone.toast).toContainText('Your access changed');
  await expect(phone.text('Pending')).toBeVisible();
  await expect(phone.button('Verify')).toHaveCount(0);
  expect((await read('bookings', bookings[0].id)).status).toBe('pending');
});

test('the second manager to verify a booking is told who did', async ({
  newPhone,
}) => {
  const { manager, branch } = await withBookings('Aziz Rahimov');
  const first = await signedIn(newPhone, manager);
  const second = await signedIn(
    newPhone,
    await addStaff('branch_manager', branch),
  );
  for (const phone of [first, second]) {
    await phone.tile('bookings').tap();
    await phone.open('Aziz Rahimov');
    await expect(phone.text(/^Updated/)).toBeVisible();
  }
  await first.tap('Verify');
  await expect(first.toast).toContainText('Booking verified');
  await second.tap('Verify');
  await expect(second.toast).toContainText(
    'Already handled by another staff member',
  );
  await expect(second.toast).toContainText('Verified · Rustam Valiyev');
  await expect(second.text('No bookings to verify')).toBeVisible();
});

test('submitted feedback leaves the list, and the count drops', async ({
  newPhone,
}) => {
  const { mentor, session, students } = await readyClass(2);
  await db.doc(`sessions/${session.id}`).update({ status: 'done' });
  await ready('feedback', session);
  const phone = await signedIn(newPhone, mentor);
  await expect(phone.count('feedback')).toHaveText('1');
  await phone.tile('feedback').tap();
  await phone.open('SAT Maths B');
  await phone.choose('5 · Student 001');
  await phone.tap('Submit');
  await expect(phone.text('1 student is not rated')).toBeVisible();
  await phone.choose('3 · Student 002');
  await phone.tap('Submit');
  await expect(phone.text('No feedback owed')).toBeVisible();
  await phone.back();
  await expect(phone.count('feedback')).toHaveText('0');
  await serverHas('feedback', session.id, {
    status: 'done',
    ratings: { [students[0].id]: 5, [students[1].id]: 3 },
  });
});

test('attendance taken offline reaches a second phone after reconnecting', async ({
  newPhone,
}) => {
  const { mentor, session } = await readyClass();
  const phone = await signedIn(newPhone, mentor);
  await fetchedAhead(phone, 'rosters', session.id);
  await phone.airplane(true);
  await phone.tap('Take attendance');
  await phone.choose('Late · Student 002');
  await phone.tap('Rest present');
  await phone.tap('Save');
  await expect(phone.text(/^Saved on this phone/)).toBeVisible();
  expect(await read('registers', session.id)).toBeUndefined();

  await phone.airplane(false);
  await expect(phone.text('Sent to the school')).toBeVisible();
  const other = await signedIn(newPhone, mentor);
  await other.tile('sessions').tap();
  await other.open('SAT Maths B');
  await expect(other.radio('Late · Student 002')).toBeChecked();
  await expect(other.radio('Present · Student 003')).toBeChecked();
});

test('a new branch has nothing waiting, and each list says that it is empty', async ({
  newPhone,
}) => {
  // Moderation is left out: items with no branch belong to every test's school.
  const lists = {
    sessions: ['session.read', 'No sessions today'],
    bookings: ['booking.read', 'No bookings to verify'],
    feedback: ['feedback.write', 'No feedback owed'],
    lessons: ['lesson.read', 'No lessons today'],
    tickets: ['ticket.read', 'No open tickets'],
    payments: ['payment.read', 'No payments to confirm'],
  };
  const permissions = [
    'group.read',
    ...Object.values(lists).map(([permission]) => permission),
  ];
  const phone = await signedIn(
    newPhone,
    await addStaff('branch_manager', await addBranch(), { permissions }),
  );
  await expect(phone.text('Nothing waiting')).toBeVisible();
  for (const [name, [, message]] of Object.entries(lists)) {
    await expect(phone.count(name)).toHaveText('0');
    await phone.tile(name).tap();
    await expect(phone.text(message)).toBeVisible();
    await phone.back();
  }
  await phone.tab('Groups');
  await expect(phone.text('No groups yet')).toBeVisible();
});
