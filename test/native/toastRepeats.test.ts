import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  pressButton,
  pressButtons,
  renderSignedIn,
} from './support/app';
import { STUDENT } from './support/fixtures';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(async () => {
  const server = await renderSignedIn('branch_manager');
  server.decideBooking.mockRejectedValue(
    new TypeError('Network request failed'),
  );
  announce.mockClear();
  await pressButtons(['Bookings to verify', STUDENT.fullName, 'Verify']);
  await advanceTime(500);
});

test('a second toast with the same text is announced', async () => {
  await pressButton('Verify');
  await advanceTime(500);

  expect(announce).toHaveBeenCalledTimes(2);
});

test('a toast is not announced again on the next screen', async () => {
  await pressButton('Back');
  await advanceTime(500);

  expect(announce).toHaveBeenCalledTimes(1);
});
