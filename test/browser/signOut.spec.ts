import { delay } from 'es-toolkit';
import { SECOND } from '../../src/domain/time';
import { addBranch, addStaff, auth, db, read } from '../support/panel';
import { waitUntilCached, waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { openOfflineMentor, saveRegister } from './support/mentor';
import { createBookings, expectDocument } from './support/school';

const readStorageText = async phone =>
  JSON.stringify(await phone.readStorage());

const openMentorWithUnsentRegister = async openAppAs => {
  const context = await openOfflineMentor(openAppAs);
  await saveRegister(context.phone);
  await context.phone.tapButton('Done');
  return context;
};

const restartOnline = async phone => {
  await phone.page.goto('about:blank');
  await phone.setAirplaneMode(false);
  await phone.restartApp();
};

test('sign-out warns about an unsent register, and staying keeps it', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } =
    await openMentorWithUnsentRegister(openAppAs);
  await phone.signOut();
  await expect(phone.sheet).toContainText('Attendance · SAT Maths B');
  await phone.tapSheetButton('Stay signed in');
  await phone.setAirplaneMode(false);
  await expectDocument('registers', session.id, { markedBy: mentor.id });
});

test('an offline sign-out removes everything stored for the user', async ({
  openAppAs,
}) => {
  const { phone, mentor } = await openMentorWithUnsentRegister(openAppAs);
  await phone.signOut();
  await phone.tapSheetButton('Delete it and sign out');
  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => readStorageText(phone)).not.toContain(mentor.id);
});

test('the next user gets no row, alert or push of the previous user', async ({
  openAppAs,
}) => {
  const { manager, bookings } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(manager);
  await waitUntilCached(phone, 'bookings', 'Aziz Rahimov');
  await phone.signOut();
  await phone.signIn(await addStaff('branch_manager', await addBranch()));
  await phone.push.emit({
    alertId: 'late-alert',
    recipientId: manager.id,
    kind: 'booking',
    itemId: bookings[0].id,
    opened: true,
  });

  await expect(phone.getButton('Alerts')).toBeVisible();
  await phone.openTile('bookings');
  await expect(phone.getText('No bookings to verify')).toBeVisible();
  expect(await readStorageText(phone)).not.toContain('Aziz Rahimov');
});

test('a password change signs the user out, and unsent work is sent when they return', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } =
    await openMentorWithUnsentRegister(openAppAs);
  // Auth compares a token's issue time with the password change in whole seconds.
  await delay(SECOND);
  await auth.updateUser(mentor.id, { password: 'new-password' });
  // Firestore accepts an issued token until it expires, so it is unreachable here.
  await phone.page.route(/:commit/, route => route.abort());
  await restartOnline(phone);
  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  expect(await read('registers', session.id)).toBeUndefined();

  await phone.page.unrouteAll();
  await phone.signIn({ ...mentor, password: 'new-password' });
  await expectDocument('registers', session.id, { markedBy: mentor.id });
});

test('a disabled user’s unsent work is neither shown to nor sent by the next user', async ({
  openAppAs,
}) => {
  const { phone, session, mentor, branch } =
    await openMentorWithUnsentRegister(openAppAs);
  await auth.updateUser(mentor.id, { disabled: true });
  await phone.page.route(/:commit/, route => route.abort());
  await restartOnline(phone);
  await expect(phone.getText(/^You were signed out/)).toBeVisible();

  await phone.page.unrouteAll();
  await phone.signIn(await addStaff('branch_manager', branch));
  await phone.openTab('Me');
  await waitUntilIdle(phone);
  await expect(phone.getText('Waiting to send')).toHaveCount(0);
  expect(await read('registers', session.id)).toBeUndefined();
  expect(await readStorageText(phone)).toContain(`${mentor.id}/outbox/`);
});

test('deleting the staff record signs the user out and clears the cache', async ({
  openAppAs,
}) => {
  const { manager } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(manager);
  await waitUntilCached(phone, 'bookings', 'Aziz Rahimov');
  await db.doc(`staffUsers/${manager.id}`).delete();
  await phone.restartApp();
  await expect(phone.getText(/^This is not a staff account/)).toBeVisible();
  expect(await readStorageText(phone)).not.toContain('Aziz Rahimov');
});
