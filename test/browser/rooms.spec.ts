import { addSession, addStaff } from '../support/panel';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import {
  createRunningClass,
  expectDocument,
  updateDocument,
  waitForDerived,
} from './support/school';

/** Opens the picker of a session in room 204, while room 101 is taken and 305 is free. */
const openRoomPicker = async openAppAs => {
  const school = await createRunningClass();
  await updateDocument('branches', school.branch, {
    rooms: ['101', '204', '305'],
  });
  await waitForDerived('sessions', addSession(school.group, { room: '101' }));
  const phone = await openAppAs(
    await addStaff('branch_manager', school.branch),
  );
  await phone.openTile('sessions');
  await phone.openRow('Room 204');
  await waitUntilIdle(phone);
  await phone.getText('Change room').tap();
  await expect(phone.getText('Room 305')).toBeVisible();
  return { ...school, phone };
};

test('a manager moves a session to one of the free rooms', async ({
  openAppAs,
}) => {
  const { phone, session } = await openRoomPicker(openAppAs);
  await expect(phone.getText('Room 101')).toHaveCount(0);
  await phone.getText('Room 305').tap();
  await expect(phone.getText(/\d\d:\d\d · Room 305$/)).toBeVisible();
  await expectDocument('sessions', session.id, { room: '305' });
});

test('a room taken after the picker opened is refused', async ({
  openAppAs,
}) => {
  const { phone, session, group } = await openRoomPicker(openAppAs);
  await waitForDerived('sessions', addSession(group, { room: '305' }));
  await phone.getText('Room 305').tap();
  await expect(phone.toast).toContainText('That room is taken');
  await expectDocument('sessions', session.id, { room: '204' });
});

test('refreshing the Board also updates the room on the Now card', async ({
  openAppAs,
}) => {
  const { mentor, session } = await createRunningClass();
  const phone = await openAppAs(mentor, { hasFakeClock: true });
  await expect(phone.getText('Room 204')).toBeVisible();
  await phone.pauseClock();
  await updateDocument('sessions', session, { room: '305' });
  await phone.tapButton('Refresh');
  await phone.advanceClock(1000);
  await expect(phone.getText('Room 305')).toBeVisible();
});
