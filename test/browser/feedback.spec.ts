import { addSession, put, read } from '../support/panel';
import { waitUntilCached, waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { openOfflineMentor, saveRegister } from './support/mentor';
import {
  createRunningClass,
  expectDocument,
  getDateInHours,
  updateDocument,
  waitForDerived,
} from './support/school';

const RATE_ALL_4 = '4 · Rate everyone not yet rated';

const openFeedbackForm = async phone => {
  await phone.openTile('feedback');
  await phone.openRow('SAT Maths B');
};

const openOwedFeedback = async openAppAs => {
  const { mentor, session } = await createRunningClass(2);
  await updateDocument('sessions', session, { status: 'done' });
  await waitForDerived('feedback', session);
  const phone = await openAppAs(mentor);
  await openFeedbackForm(phone);
  return { phone, session };
};

test('feedback written offline behind a register submits 11 ratings for 12 students with one absent', async ({
  openAppAs,
}) => {
  const { phone, session } = await openOfflineMentor(openAppAs, 12);
  await saveRegister(phone);
  await phone.tapButton('Write feedback');
  await phone.selectRadio(RATE_ALL_4);
  await phone.tapButton('Submit');
  await expect(phone.toast).toContainText('Feedback saved');

  await phone.setAirplaneMode(false);
  await expectDocument('feedback', session.id, { status: 'done' });
  const { ratings } = await read('feedback', session.id);
  expect(Object.values(ratings)).toEqual(Array(11).fill(4));
});

test('ratings and a 600-character comment survive a restart', async ({
  openAppAs,
}) => {
  const { phone } = await openOwedFeedback(openAppAs);
  const comment = 'Yaxshi oʻtdi'.repeat(50);
  await phone.selectRadio('5 · Student 001');
  await phone.getField('Comment').fill(comment);
  await phone.restartApp();

  await openFeedbackForm(phone);
  await expect(phone.getField('Comment')).toHaveValue(comment);
  await expect(phone.getRadio('5 · Student 001')).toBeChecked();
});

test('a comment of 1,001 characters is refused and kept', async ({
  openAppAs,
}) => {
  const { phone } = await openOwedFeedback(openAppAs);
  const comment = 'a'.repeat(1001);
  await phone.selectRadio(RATE_ALL_4);
  await phone.getField('Comment').fill(comment);
  await phone.tapButton('Submit');
  await expect(phone.getText(/the limit is 1,000 characters/)).toBeVisible();
  await expect(phone.getField('Comment')).toHaveValue(comment);
  expect(Object.keys(await phone.readStorage()).join()).not.toContain(
    '/outbox/',
  );
});

test('a Submit whose response is lost succeeds on the automatic retry', async ({
  openAppAs,
}) => {
  const { phone, session } = await openOwedFeedback(openAppAs);
  await phone.selectRadio(RATE_ALL_4);
  phone.setSignal('answers-lost');
  await phone.tapButton('Submit');
  await expectDocument('feedback', session.id, { status: 'done' });
  await expect(phone.getRow('SAT Maths B')).toContainText('Not sent yet');

  phone.setSignal('good');
  await expect(phone.getText('No feedback owed')).toBeVisible();
  await phone.openTab('Me');
  await expect(phone.getText('What you can do')).toBeVisible();
  await expect(phone.getText('Waiting to send')).toHaveCount(0);
});

test('an owed form of an earlier day opens offline, though it was never opened online', async ({
  openAppAs,
}) => {
  const { mentor, group } = await createRunningClass(2);
  const session = await addSession(group, { startsAt: getDateInHours(-48) });
  const marks = Object.fromEntries(group.studentIds.map(id => [id, 'present']));
  const { id, groupId, branchId, startsAt } = session;
  await put('registers', {
    id,
    groupId,
    branchId,
    startsAt,
    marks,
    markedBy: mentor.id,
    markedAt: startsAt,
  });
  await expectDocument('feedback', id, { derived: { students: [{}, {}] } });
  const phone = await openAppAs(mentor);
  await waitUntilCached(phone, 'feedback', id);

  await phone.setAirplaneMode(true);
  await openFeedbackForm(phone);
  await waitUntilIdle(phone);
  await expect(phone.getRadio('5 · Student 001')).toBeVisible();
});
