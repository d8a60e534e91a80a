import { addBranch, addStaff, addStudent, put, read } from '../support/panel';
import { expect, test } from './support/fixtures';
import { waitUntilCached } from './support/driver';
import {
  waitForDerived,
  createRunningClass,
  expectDocument,
  createBookings,
  grantPermission,
  revokePermissions,
  updateDocument,
} from './support/school';

test('a mentor sees three tiles, and no balance lookup anywhere', async ({
  openAppAs,
}) => {
  const phone = await openAppAs((await createRunningClass()).mentor);
  await expect(phone.page.getByTestId(/^tile-/)).toContainText([
    "Today's sessions",
    'Feedback owed',
    'Group lessons today',
  ]);
  await expect(phone.page.getByTestId(/^tile-/)).toHaveCount(3);
  await expect(phone.getTileCount('sessions')).toHaveText('1');
  await expect(phone.page.getByRole('tab')).toHaveCount(3);
  await phone.openTab('Groups');
  await expect(phone.getRow('SAT Maths B')).toContainText(
    '3 students · Dilnoza K.',
  );
  await phone.openTab('Me');
  await expect(phone.getText('Take attendance')).toBeVisible();
  await expect(phone.page.getByText(/balance/i)).toHaveCount(0);
});

test('a granted permission brings its tile at the next sign-in', async ({
  openAppAs,
}) => {
  const { mentor } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(mentor);
  await expect(phone.getTile('bookings')).toHaveCount(0);
  await phone.signOut();
  await grantPermission(mentor, 'booking.verify');
  await phone.signIn(mentor);
  await expect(phone.getTileCount('bookings')).toHaveText('1');
});

test('a tile counts its list, and drops when one is verified', async ({
  openAppAs,
}) => {
  const { manager, bookings } = await createBookings(
    'Aziz Rahimov',
    'Nilufar Hamidova',
    'Sardor Aliyev',
  );
  const phone = await openAppAs(manager);
  await expect(phone.getTileCount('bookings')).toHaveText('3');
  await phone.openTile('bookings');
  await expect(phone.rows).toHaveCount(3);
  await phone.openRow('Aziz Rahimov');
  await expect(phone.getText('+998 90 123 45 67')).toBeVisible();
  await phone.tapButton('Verify');
  await expect(phone.rows).toHaveCount(2);
  await phone.goBack();
  await expect(phone.getTileCount('bookings')).toHaveText('2');
  await expectDocument('bookings', bookings[0].id, {
    status: 'verified',
    decidedBy: manager.id,
  });
});

test('"no" is too short a reason to reject a booking', async ({
  openAppAs,
}) => {
  const { manager, bookings } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(manager);
  await phone.openTile('bookings');
  await phone.openRow('Aziz Rahimov');
  await phone.tapButton('Reject');
  await phone.getField('Reason').fill('  no   ');
  await phone.tapSheetButton('Reject');
  await expect(phone.getText('Write at least 5 characters')).toBeVisible();
  expect((await read('bookings', bookings[0].id)).status).toBe('pending');

  await phone.getField('Reason').fill('No seats left');
  await phone.tapSheetButton('Reject');
  await expect(phone.getText('No bookings to verify')).toBeVisible();
  await expectDocument('bookings', bookings[0].id, {
    status: 'rejected',
    reason: 'No seats left',
  });
});

test('a list opened offline shows its cached rows, and says so', async ({
  openAppAs,
}) => {
  const phone = await openAppAs((await createRunningClass()).mentor);
  await phone.openTile('sessions');
  await expect(phone.getRow('SAT Maths B')).toContainText(
    'Room 204 · Dilnoza K.',
  );
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await phone.openTile('sessions');
  await expect(phone.getRow('SAT Maths B')).toBeVisible();
  await expect(phone.getText(/^Offline, data from \d\d:\d\d$/)).toBeVisible();
});

test('offline, a balance is the last known figure, and none after a restart', async ({
  openAppAs,
}) => {
  const branch = await addBranch();
  const student = await waitForDerived(
    'students',
    addStudent(branch, { fullName: 'Otabek Gʻulomov' }),
  );
  await put('balances', {
    id: student.id,
    studentId: student.id,
    amountMinor: -45_000_000,
    currency: 'UZS',
  });
  const phone = await openAppAs(await addStaff('finance', branch));
  const search = async () => {
    await phone.tapButton(/^Balance lookup/);
    await phone.getField('Name or phone number').fill('Гуломов');
  };
  await search();
  await phone.tapButton(/Otabek Gʻulomov/);
  await expect(phone.getText('−450,000 UZS')).toBeVisible();
  await expect(phone.getText('Owes the school')).toBeVisible();
  const time = (await phone.getText(/^As of/).innerText()).slice(-5);

  await phone.goBack();
  await phone.setAirplaneMode(true);
  await search();
  await phone.tapButton(/Otabek Gʻulomov/);
  await expect(phone.getText(`Last known figure as of ${time}`)).toBeVisible();
  await expect(phone.getText('−450,000 UZS')).toBeVisible();

  await phone.restartApp();
  await search();
  await expect(phone.getText('No connection')).toBeVisible();
  await expect(phone.page.getByText(/UZS|Otabek/)).toHaveCount(0);
});

test('a revoked permission says "Your access changed" and takes the button away', async ({
  openAppAs,
}) => {
  const { manager, bookings } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(manager);
  await phone.openTile('bookings');
  await phone.openRow('Aziz Rahimov');
  await expect(phone.getButton('Verify')).toBeVisible();
  await revokePermissions(manager, 'booking.verify');
  await phone.tapButton('Verify');
  await expect(phone.toast).toContainText('Your access changed');
  await expect(phone.getText('Pending')).toBeVisible();
  await expect(phone.getButton('Verify')).toHaveCount(0);
  expect((await read('bookings', bookings[0].id)).status).toBe('pending');
});

test('the second manager to verify a booking is told who did', async ({
  openAppAs,
}) => {
  const { manager, branch } = await createBookings('Aziz Rahimov');
  const first = await openAppAs(manager);
  const second = await openAppAs(await addStaff('branch_manager', branch));
  for (const phone of [first, second]) {
    await phone.openTile('bookings');
    await phone.openRow('Aziz Rahimov');
    await expect(phone.getText(/^Updated/)).toBeVisible();
  }
  await first.tapButton('Verify');
  await expect(first.toast).toContainText('Booking verified');
  await second.tapButton('Verify');
  await expect(second.toast).toContainText(
    'Already handled by another staff member',
  );
  await expect(second.toast).toContainText('Verified · Rustam Valiyev');
  await expect(second.getText('No bookings to verify')).toBeVisible();
});

test('submitted feedback leaves the list, and the count drops', async ({
  openAppAs,
}) => {
  const { mentor, session, students } = await createRunningClass(2);
  await updateDocument('sessions', session, { status: 'done' });
  await waitForDerived('feedback', session);
  const phone = await openAppAs(mentor);
  await expect(phone.getTileCount('feedback')).toHaveText('1');
  await phone.openTile('feedback');
  await phone.openRow('SAT Maths B');
  await phone.selectRadio('5 · Student 001');
  await phone.tapButton('Submit');
  await expect(phone.getText('1 student is not rated')).toBeVisible();
  await phone.selectRadio('3 · Student 002');
  await phone.tapButton('Submit');
  await expect(phone.getText('No feedback owed')).toBeVisible();
  await phone.goBack();
  await expect(phone.getTileCount('feedback')).toHaveText('0');
  await expectDocument('feedback', session.id, {
    status: 'done',
    ratings: { [students[0].id]: 5, [students[1].id]: 3 },
  });
});

test('attendance taken offline reaches a second phone after reconnecting', async ({
  openAppAs,
}) => {
  const { mentor, session } = await createRunningClass();
  const phone = await openAppAs(mentor);
  await waitUntilCached(phone, 'rosters', session.id);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Take attendance');
  await phone.selectRadio('Late · Student 002');
  await phone.tapButton('Rest present');
  await phone.tapButton('Save');
  await expect(phone.getText(/^Saved on this phone/)).toBeVisible();
  expect(await read('registers', session.id)).toBeUndefined();

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Sent to the school')).toBeVisible();
  const other = await openAppAs(mentor);
  await other.openTile('sessions');
  await other.openRow('SAT Maths B');
  await expect(other.getRadio('Late · Student 002')).toBeChecked();
  await expect(other.getRadio('Present · Student 003')).toBeChecked();
});

test('a new branch has nothing waiting, and each list says that it is empty', async ({
  openAppAs,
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
  const phone = await openAppAs(
    await addStaff('branch_manager', await addBranch(), { permissions }),
  );
  await expect(phone.getText('Nothing waiting')).toBeVisible();
  for (const [name, [, message]] of Object.entries(lists)) {
    await expect(phone.getTileCount(name)).toHaveText('0');
    await phone.openTile(name);
    await expect(phone.getText(message)).toBeVisible();
    await phone.goBack();
  }
  await phone.openTab('Groups');
  await expect(phone.getText('No groups yet')).toBeVisible();
});
