import { noop, range } from 'es-toolkit';
import { read } from '../support/panel';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import {
  createBookings,
  expectDocument,
  revokePermissions,
  updateDocument,
} from './support/school';

const openBookingList = async openAppAs => {
  const { manager, bookings } = await createBookings('Aziz Rahimov');
  const phone = await openAppAs(manager);
  await phone.openTile('bookings');
  await expect(phone.rows).toHaveCount(1);
  return { phone, manager, booking: bookings[0] };
};

const swipeLeft = async (page, row) => {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 3);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 3, { steps: 12 });
  await page.mouse.up();
};

test('a swipe verifies a booking from the list', async ({ openAppAs }) => {
  const { phone, booking } = await openBookingList(openAppAs);
  await swipeLeft(phone.page, phone.getRow('Aziz Rahimov'));
  await phone.tapButton('Verify');
  await expect(phone.getText('No bookings to verify')).toBeVisible();
  await expectDocument('bookings', booking.id, { status: 'verified' });
});

test('Reject is refused offline and keeps the typed reason', async ({
  openAppAs,
}) => {
  const { phone } = await openBookingList(openAppAs);
  await phone.openRow('Aziz Rahimov');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Reject');
  await phone.tapSheetButton('Group is full');
  await phone.tapSheetButton('Reject');
  await expect(phone.toast).toContainText('Needs a connection');
  await expect(phone.getField('Reason')).toHaveValue('Group is full');
});

test('a Verify whose response is lost reports success when repeated', async ({
  openAppAs,
}) => {
  const { phone, booking } = await openBookingList(openAppAs);
  await phone.openRow('Aziz Rahimov');
  await waitUntilIdle(phone);
  phone.setSignal('answers-lost');
  await phone.tapButton('Verify');
  await expect(phone.toast).toContainText('Needs a connection');
  const { decidedAt } = await read('bookings', booking.id);

  // A reload of the booking would show it as verified and remove the button.
  await phone.page.route(/:batchGet/, noop);
  phone.setSignal('good');
  await expect(phone.getText(/^Offline/)).toHaveCount(0);
  await phone.tapButton('Verify');
  await expect(phone.toast).toContainText('Booking verified');
  await expectDocument('bookings', booking.id, {
    status: 'verified',
    decidedAt,
  });
});

test('losing read access closes the screen and deletes its cached rows', async ({
  openAppAs,
}) => {
  const { phone, manager } = await openBookingList(openAppAs);
  await waitUntilIdle(phone);
  await revokePermissions(manager, 'booking.read', 'booking.verify');
  await phone.tapButton('Refresh');
  await expect(phone.toast).toContainText('Your access changed');
  await expect(phone.getTileCount('sessions')).toHaveText('2');
  await expect(phone.getTile('bookings')).toHaveCount(0);
  await expect
    .poll(async () => JSON.stringify(await phone.readStorage()))
    .not.toContain('Aziz Rahimov');
});

test('the loaded pages stay after a booking is opened and closed', async ({
  openAppAs,
}) => {
  const { manager } = await createBookings(
    ...range(26).map(index => `Visitor ${index}`),
  );
  const phone = await openAppAs(manager);
  await phone.openTile('bookings');
  await waitUntilIdle(phone);
  await phone.getButton('Show more').dispatchEvent('click');
  await expect(phone.rows).toHaveCount(26);
  await phone.openRow('Visitor');
  await phone.setAirplaneMode(true);
  await phone.goBack();
  await waitUntilIdle(phone);
  await expect(phone.rows).toHaveCount(26);
});

test('a booking shows that its session was cancelled', async ({
  openAppAs,
}) => {
  const { manager, bookings, laterSession } =
    await createBookings('Aziz Rahimov');
  await updateDocument('sessions', laterSession, { status: 'cancelled' });
  await expectDocument('bookings', bookings[0].id, {
    derived: { slot: { cancelled: true } },
  });
  const phone = await openAppAs(manager);
  await phone.openTile('bookings');
  await expect(phone.getRow('Aziz Rahimov')).toContainText('Session cancelled');
});
