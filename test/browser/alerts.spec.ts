import { SECOND } from '../../src/domain/time';
import {
  addBooking,
  addBranch,
  addPayment,
  addReport,
  addStaff,
  addStudent,
  db,
} from '../support/panel';
import { callerFor } from '../support/callers';
import { findRequests, waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import {
  createBookings,
  createRunningClass,
  expectDocument,
  updateDocument,
} from './support/school';

/** Resolves to the push payload of `recipient`'s first alert, once the trigger has stored it. */
const waitForAlert = async recipient => {
  const query = db
    .collection('alerts')
    .where('recipientId', '==', recipient.id);
  await expect.poll(async () => (await query.get()).size).toBe(1);
  const [alert] = (await query.get()).docs;
  const { recipientId, kind, itemId } = alert.data();
  return { alertId: alert.id, recipientId, kind, itemId };
};

const openManagerBoard = async (openAppAs, options) => {
  const { manager, branch, laterSession } = await createBookings();
  const phone = await openAppAs(manager, { hasFakeClock: true, ...options });
  await expect(phone.getTileCount('bookings')).toHaveText('0');
  await waitUntilIdle(phone);
  const addBookingAlert = async () => {
    await addBooking(await addStudent(branch), laterSession);
    return waitForAlert(manager);
  };
  return { phone, branch, addBookingAlert };
};

test('with push denied, a new booking reaches the Board and bell within 30 seconds of app time', async ({
  openAppAs,
}) => {
  const { phone, addBookingAlert } = await openManagerBoard(openAppAs, {
    push: 'denied',
  });
  await phone.pauseClock();
  await addBookingAlert();
  await phone.advanceClock(30 * SECOND);
  await expect(phone.getTileCount('bookings')).toHaveText('1');
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
});

test('a push updates the Board without waiting for the poll', async ({
  openAppAs,
}) => {
  const { phone, addBookingAlert } = await openManagerBoard(openAppAs);
  await phone.pauseClock();
  await phone.push.emit(await addBookingAlert());
  await phone.advanceClock(SECOND);
  await expect(phone.getTileCount('bookings')).toHaveText('1');
});

test('tapping the in-app banner opens the item and marks the alert read', async ({
  openAppAs,
}) => {
  const { phone, addBookingAlert } = await openManagerBoard(openAppAs);
  const message = await addBookingAlert();
  await phone.push.emit(message);
  await phone.page.getByTestId('arrival').getByRole('button').tap();
  await expect(phone.getButton('Verify')).toBeVisible();
  await expectDocument('alerts', message.alertId, { read: true });
});

test('a tapped notification for a decided booking shows who handled it', async ({
  openAppAs,
}) => {
  const { phone, branch, addBookingAlert } = await openManagerBoard(openAppAs);
  const message = await addBookingAlert();
  const colleague = await addStaff('branch_manager', branch, {
    displayName: 'Anna Kim',
  });
  const callAsColleague = await callerFor(colleague);
  await callAsColleague('decideBooking', {
    id: message.itemId,
    operationId: 'verify-1',
    decision: 'verified',
  });
  await expectDocument('bookings', message.itemId, {
    derived: { decidedByName: 'Anna Kim' },
  });
  await phone.push.emit({ ...message, opened: true });
  await expect(phone.getText('Verified · Anna Kim')).toBeVisible();
});

test('a payment alert in the inbox opens the payment', async ({
  openAppAs,
}) => {
  const branch = await addBranch();
  const staff = await addStaff('finance', branch);
  const phone = await openAppAs(staff);
  await addPayment(await addStudent(branch));
  await waitForAlert(staff);
  await phone.tapButton(/^Alerts/);
  await phone.openRow('Payment to confirm');
  await expect(phone.sheet).toContainText('1,200,000 UZS');
});

test('the push token is registered at sign-in and unregistered at sign-out', async ({
  openAppAs,
}) => {
  const phone = await openAppAs(await addStaff('support', await addBranch()));
  await waitUntilIdle(phone);
  await phone.signOut();
  await expect(phone.getButton('Sign in')).toBeVisible();
  const callNames = findRequests(phone, phone.push.token).map(({ path }) =>
    path.split('/').at(-1),
  );
  expect(callNames).toEqual(['registerPushToken', 'unregisterPushToken']);
});

test('with push denied, Me links to the phone’s settings', async ({
  openAppAs,
}) => {
  const phone = await openAppAs(await addStaff('support', await addBranch()), {
    push: 'denied',
  });
  await phone.openTab('Me');
  await expect(phone.getButton(/^Notifications are off/)).toBeVisible();
});

test('without a push channel, Me says that alerts arrive in the app', async ({
  openAppAs,
}) => {
  const phone = await openAppAs(await addStaff('support', await addBranch()), {
    push: 'none',
  });
  await phone.openTab('Me');
  await expect(phone.getText(/^Alerts arrive in the app/)).toBeVisible();
  await expect(phone.getText(/Settings/)).toHaveCount(0);
});

test('deciding an item from its list marks its alert read', async ({
  openAppAs,
}) => {
  const branch = await addBranch();
  const moderator = await addStaff('moderator', branch);
  await expectDocument('permissionMaps', moderator.id, { version: 1 });
  await addReport({ branchId: branch.id, preview: 'A report with an alert' });
  const { alertId } = await waitForAlert(moderator);
  const phone = await openAppAs(moderator);
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
  await phone.openTile('moderation');
  await phone
    .getRow('A report with an alert')
    .getByRole('button', { name: 'Approve' })
    .tap();
  await expectDocument('alerts', alertId, { read: true });
});

test('a room change shows its banner while that session is open', async ({
  openAppAs,
}) => {
  const { mentor, session } = await createRunningClass();
  const phone = await openAppAs(mentor);
  await phone.tapButton('Take attendance');
  await waitUntilIdle(phone);
  await updateDocument('sessions', session, { room: '305' });
  await phone.push.emit(await waitForAlert(mentor));
  await expect(phone.page.getByTestId('arrival')).toContainText('Room 305');
  await phone.goBack();
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
});
