import { noop } from 'es-toolkit';
import { DAY, HOUR, inZone, MINUTE, nextMidnight } from '../../src/domain/time';
import { addSession, read } from '../support/panel';
import { findRequests, waitUntilCached, waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { saveRegister } from './support/mentor';
import {
  createRunningClass,
  expectDocument,
  getDateInHours,
  grantPermission,
  waitForDerived,
} from './support/school';

/** Signs in the mentor of a class that also meets tomorrow, in room 305, and waits for the prefetch. */
const openMentorWithFakeClock = async openAppAs => {
  const school = await createRunningClass();
  const nextSession = await addSession(school.group, {
    startsAt: getDateInHours(21),
    room: '305',
  });
  await expectDocument('sessions', nextSession.id, {
    derived: { rosterSize: 3 },
  });
  const phone = await openAppAs(school.mentor, { hasFakeClock: true });
  await waitUntilCached(phone, 'rosters', nextSession.id);
  await waitUntilIdle(phone);
  return { ...school, phone };
};

test('a session at 00:30 in the branch is today’s, whatever the phone’s time zone', async ({
  openAppAs,
}) => {
  const { mentor, group, branch } = await createRunningClass();
  const startsAt = new Date(
    nextMidnight(Date.now() - DAY, branch.timeZone) + 30 * MINUTE,
  );
  await waitForDerived(
    'sessions',
    addSession(group, { startsAt, room: '305' }),
  );
  const phone = await openAppAs(mentor, { timeZone: 'Etc/GMT+12' });
  await expect(phone.getTileCount('sessions')).toHaveText('2');
  await phone.openTile('sessions');
  await expect(phone.getRow('Room 305')).toContainText('00:30');
});

test('a phone clock three days fast changes neither today’s sessions nor markedAt', async ({
  openApp,
}) => {
  const { mentor, session } = await createRunningClass();
  const phone = await openApp({ hasFakeClock: true });
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY);
  await phone.signIn(mentor);
  await saveRegister(phone);
  await expect(phone.getText('Sent to the school')).toBeVisible();
  const { markedAt } = await read('registers', session.id);
  expect(markedAt.toMillis()).toBeLessThanOrEqual(Date.now());
});

test('after midnight offline, the app shows the new day’s sessions and dates its data', async ({
  openAppAs,
}) => {
  const { phone } = await openMentorWithFakeClock(openAppAs);
  await phone.setAirplaneMode(true);
  await phone.page.clock.fastForward(20 * HOUR);
  await expect(phone.getTile('sessions')).toContainText('Not counted yet');

  await phone.openTile('sessions');
  await expect(phone.getText(/^Offline, data from yesterday/)).toBeVisible();
  await expect(phone.rows).toHaveText([/Room 305/]);
  await phone.openRow('Room 305');
  await expect(phone.getRadio('Present · Student 001')).toBeVisible();
});

test('the Board is recounted at the branch’s midnight', async ({ openApp }) => {
  const { mentor, branch } = await createRunningClass();
  const phone = await openApp({ hasFakeClock: true });
  const lastMidnight = nextMidnight(Date.now() - DAY, branch.timeZone);
  let serverClockOffset = lastMidnight - 2 * MINUTE - Date.now();
  await phone.page.route(/getPermissionMap|boardCounts/, async route => {
    const { result } = await (await route.fetch()).json();
    const serverTime = new Date(Date.now() + serverClockOffset).toISOString();
    await route.fulfill({
      json: {
        result: { ...result, readAt: serverTime, countedAt: serverTime },
      },
    });
  });
  await phone.signIn(mentor);
  await expect(phone.getTile('sessions')).toContainText('Updated 23:5');
  await waitUntilIdle(phone);

  serverClockOffset += 2 * MINUTE;
  await phone.page.clock.fastForward(2 * MINUTE);
  await expect(phone.getTile('sessions')).toContainText('Updated 00:0');
  const today = inZone(Date.now(), branch.timeZone).format('dddd D MMMM');
  await expect(phone.getText(`${today} · Chilonzor`)).toBeVisible();
});

test('rows on screen are reloaded after five minutes', async ({
  openAppAs,
}) => {
  const { phone, group } = await openMentorWithFakeClock(openAppAs);
  await phone.openTile('sessions');
  await waitUntilIdle(phone);
  await waitForDerived(
    'sessions',
    addSession(group, { startsAt: getDateInHours(3) }),
  );
  // A boardCounts response would set the app's clock back to the server's.
  await phone.page.route(/boardCounts/, noop);
  await phone.page.clock.fastForward(5 * MINUTE);
  await expect(phone.rows).toHaveCount(2);
});

test('a token that expired offline is refreshed, and the register is sent', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } = await openMentorWithFakeClock(openAppAs);
  await phone.setAirplaneMode(true);
  await saveRegister(phone);
  await phone.page.clock.fastForward(2 * HOUR);
  await phone.restartApp();
  await expect(phone.getText(/^Offline, data from/)).toBeVisible();

  await phone.setAirplaneMode(false);
  await expectDocument('registers', session.id, { markedBy: mentor.id });
  expect(
    findRequests(phone, 'securetoken').map(({ status }) => status),
  ).toContain(200);
});

test('a token refresh refetches the permission map', async ({ openAppAs }) => {
  const { phone, mentor } = await openMentorWithFakeClock(openAppAs);
  await grantPermission(mentor, 'booking.verify');
  await phone.page.clock.fastForward(HOUR);
  await expect(phone.getTileCount('bookings')).toHaveText('0');
});

test('after seven days offline the app shows nothing until it reconnects, and keeps unsent work', async ({
  openAppAs,
}) => {
  const { phone, session, mentor } = await openMentorWithFakeClock(openAppAs);
  await phone.setAirplaneMode(true);
  await saveRegister(phone);
  await phone.page.clock.fastForward(7 * DAY + HOUR);
  await phone.restartApp();
  await expect(phone.getText('Connect to continue')).toBeVisible();
  await expect(phone.page.getByTestId('board')).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await expect(phone.getTileCount('sessions')).toHaveText('1');
  await expectDocument('registers', session.id, { markedBy: mentor.id });
});
