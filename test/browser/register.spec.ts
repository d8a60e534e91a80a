import { addBooking, addStaff, addStudent, db } from '../support/panel';
import { findRequests, waitUntilCached } from './support/driver';
import { expect, test } from './support/fixtures';
import { openOfflineMentor, saveRegister } from './support/mentor';
import {
  createRunningClass,
  expectDocument,
  updateDocument,
} from './support/school';

const readAttendanceMarks = async session => {
  const { docs } = await db
    .collection('attendance')
    .where('sessionId', '==', session.id)
    .get();
  return docs.map(record => record.get('mark')).sort();
};

test('with an unresponsive server, a restarted app takes a register of 20 in five taps', async ({
  openAppAs,
}) => {
  const { phone, session } = await openOfflineMentor(openAppAs, 20);
  phone.setSignal('silent');
  await phone.setAirplaneMode(false);
  await phone.restartApp();
  await expect(phone.getTileCount('sessions')).toHaveText('1');

  await phone.tapButton('Take attendance');
  await phone.selectRadio('Absent · Student 002');
  await phone.selectRadio('Absent · Student 017');
  await phone.tapButton('Rest present');
  await phone.tapButton('Save');
  await expect(phone.getText(/^Saved on this phone/)).toBeVisible();

  phone.setSignal('good');
  await expectDocument('sessions', session.id, {
    derived: { attendance: { present: 18, late: 0, absent: 2 } },
  });
});

test('a register saved offline survives a restart and is written once', async ({
  openAppAs,
}) => {
  const { phone, session } = await openOfflineMentor(openAppAs);
  await saveRegister(phone);
  await phone.restartApp();
  await phone.tapButton('Review attendance');
  await expect(phone.getRadio('Absent · Student 002')).toBeChecked();

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Sent to the school')).toBeVisible();
  await expect(phone.getRadio('Absent · Student 002')).toBeChecked();
  const commits = findRequests(phone, `/attendance/${session.id}`);
  expect(commits.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a corrected register keeps one record per student', async ({
  openAppAs,
}) => {
  const { mentor, session } = await createRunningClass();
  const phone = await openAppAs(mentor);
  await saveRegister(phone);
  await expect(phone.getText('Sent to the school')).toBeVisible();
  await phone.tapButton('Done');

  await phone.tapButton('Review attendance');
  await expect(phone.getRadio('Absent · Student 002')).toBeChecked();
  await phone.selectRadio('Late · Student 002');
  await phone.tapButton('Save');
  await expect
    .poll(() => readAttendanceMarks(session))
    .toEqual(['late', 'present', 'present']);
});

test('Save is refused while students are unmarked', async ({ openAppAs }) => {
  const phone = await openAppAs((await createRunningClass()).mentor);
  await phone.tapButton('Take attendance');
  await phone.selectRadio('Present · Student 001');
  await phone.tapButton('Save');
  await expect(phone.getText('2 students are not marked')).toBeVisible();
  expect(Object.keys(await phone.readStorage()).join()).not.toContain(
    '/outbox/',
  );
});

test('a register that a covering manager took first is refused, and stays readable', async ({
  openAppAs,
}) => {
  const { phone, branch, session } = await openOfflineMentor(openAppAs);
  await saveRegister(phone);

  const manager = await addStaff('branch_manager', branch, {
    displayName: 'Rustam Valiyev',
  });
  const managerPhone = await openAppAs(manager);
  await managerPhone.openTile('sessions');
  await managerPhone.openRow('SAT Maths B');
  await managerPhone.tapButton('Rest present');
  await managerPhone.tapButton('Save');
  await expectDocument('sessions', session.id, {
    derived: { attendance: { markedBy: manager.id } },
  });

  await phone.setAirplaneMode(false);
  await expect(phone.getText('Taken by Rustam Valiyev')).toBeVisible();
  await phone.tapButton(
    'Someone else took this register first · Rustam Valiyev',
  );
  await expect(phone.getText('Absent')).toHaveCount(1);
  expect(await readAttendanceMarks(session)).not.toContain('absent');
});

test('if a student leaves the roster before sending, the other marks are written', async ({
  openAppAs,
}) => {
  const { mentor, branch, session } = await createRunningClass(2);
  const visitor = await addStudent(branch, { fullName: 'Aziz Rahimov' });
  const booking = await addBooking(visitor, session, { status: 'verified' });
  await expectDocument('sessions', session.id, { derived: { rosterSize: 3 } });
  const phone = await openAppAs(mentor);
  await waitUntilCached(phone, 'rosters', 'Aziz Rahimov');
  await phone.setAirplaneMode(true);
  await saveRegister(phone);

  await updateDocument('bookings', booking, { status: 'rejected' });
  await expectDocument('sessions', session.id, { derived: { rosterSize: 2 } });
  await phone.setAirplaneMode(false);
  await expect(
    phone.getText(/no longer on the roster: Aziz Rahimov/),
  ).toBeVisible();
  expect(await readAttendanceMarks(session)).toEqual(['absent', 'present']);
});

test('a refused register is sent on retry once its session is restored', async ({
  openAppAs,
}) => {
  const { phone, session } = await openOfflineMentor(openAppAs);
  await saveRegister(phone);
  await updateDocument('sessions', session, { status: 'cancelled' });
  await phone.setAirplaneMode(false);
  await phone.tapButton('This session was cancelled');

  await updateDocument('sessions', session, { status: 'scheduled' });
  await phone.tapButton('Try again');
  await expect(phone.getText('Sent to the school')).toBeVisible();
  expect(await readAttendanceMarks(session)).toHaveLength(3);
});

test('when storage is full, Save reports it and keeps the marks on screen', async ({
  openAppAs,
}) => {
  const { phone } = await openOfflineMentor(openAppAs);
  await phone.tapButton('Take attendance');
  await phone.tapButton('Rest present');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
  await phone.tapButton('Save');
  await expect(phone.toast).toContainText('Your phone could not store this');
  await expect(phone.getRadio('Present · Student 001')).toBeChecked();
  await expect(phone.getButton('Save')).toBeVisible();
});

test('an unsaved correction is shown on the session’s row until it is undone', async ({
  openAppAs,
}) => {
  const { phone } = await openOfflineMentor(openAppAs);
  await saveRegister(phone);
  await phone.selectRadio('Late · Student 002');
  await phone.goBack();
  await phone.openTile('sessions');
  await phone.openRow('Not saved');
  await phone.selectRadio('Absent · Student 002');
  await phone.goBack();
  await expect(phone.getRow('SAT Maths B')).toContainText('Not sent yet');
});
