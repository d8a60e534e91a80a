import { addStaff } from '../support/panel';
import { waitUntilCached, waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { openOfflineMentor, saveRegister } from './support/mentor';
import { createRunningClass, expectDocument } from './support/school';

const OFFLINE_BANNER = /^Offline, data from \d\d:\d\d$/;

const openMentorWithCache = async openAppAs => {
  const { mentor, session } = await createRunningClass();
  const phone = await openAppAs(mentor, { hasFakeClock: true });
  await waitUntilCached(phone, 'rosters', session.id);
  await waitUntilIdle(phone);
  return phone;
};

test('an unresponsive server turns the banner to Offline within 10 seconds of app time', async ({
  openAppAs,
}) => {
  const phone = await openMentorWithCache(openAppAs);
  await phone.pauseClock();
  phone.setSignal('silent');
  await phone.openTile('sessions');
  await phone.page.clock.runFor(1000);
  await expect(
    phone.getText(/^Showing data from \d\d:\d\d, refreshing…$/),
  ).toBeVisible();
  await phone.page.clock.runFor(9000);
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(phone.getRow('SAT Maths B')).toBeVisible();
});

for (const [signal, description] of [
  ['erroring', 'HTTP 5xx responses'],
  ['portal', 'a Wi-Fi login page'],
]) {
  test(`cached rows stay through ${description}, and refresh afterwards`, async ({
    openAppAs,
  }) => {
    const phone = await openMentorWithCache(openAppAs);
    phone.setSignal(signal);
    await phone.restartApp();
    await phone.openTile('sessions');
    await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
    await expect(phone.getRow('SAT Maths B')).toBeVisible();

    phone.setSignal('good');
    await expect(phone.getText(/^Updated \d\d:\d\d$/)).toBeVisible();
  });
}

test('a Wi-Fi login page is not taken for a stored register', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } = await openOfflineMentor(openAppAs);
  phone.setSignal('portal');
  await phone.setAirplaneMode(false);
  const commitResponse = phone.page.waitForResponse(/:commit/);
  await saveRegister(phone);
  await commitResponse;

  phone.setSignal('good');
  await expectDocument('registers', session.id, { markedBy: mentor.id });
});

test('a list that was never loaded reports no connection, not an empty list', async ({
  openApp,
}) => {
  const { branch } = await createRunningClass();
  const phone = await openApp();
  await phone.page.route(/:runQuery/, route => route.abort());
  await phone.signIn(await addStaff('branch_manager', branch));
  await phone.setAirplaneMode(true);
  await phone.openTile('sessions');
  await expect(phone.getText('No connection')).toBeVisible();
  await expect(phone.getButton('Try again')).toBeVisible();
});

test('damaged cache entries are dropped and the outbox is untouched', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } = await openOfflineMentor(openAppAs);
  await saveRegister(phone);
  await phone.page.evaluate(() => {
    const { localStorage } = window;
    Object.keys(localStorage)
      .filter(key => key.includes('/cache/'))
      .forEach(key => localStorage.setItem(key, '{"version":1,"truncated'));
  });
  await phone.restartApp();
  await expect(phone.getTile('sessions')).toContainText('Not counted yet');
  expect(JSON.stringify(await phone.readStorage())).not.toContain('truncated');

  await phone.setAirplaneMode(false);
  await expectDocument('registers', session.id, { markedBy: mentor.id });
});
