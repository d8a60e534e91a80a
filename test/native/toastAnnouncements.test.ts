import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, pressButtons, renderSignedIn } from './support/app';
import { STUDENT } from './support/fixtures';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
let server;

beforeEach(async () => {
  server = await renderSignedIn('branch_manager');
  await pressButtons(['Bookings to verify', STUDENT.fullName]);
  announce.mockClear();
});

test('a success toast is announced', async () => {
  await pressButton('Verify');
  await screen.findByText('Booking verified');

  expect(announce).toHaveBeenCalledWith('Booking verified');
});

test('a failure toast is announced', async () => {
  server.decideBooking.mockRejectedValue(
    new TypeError('Network request failed'),
  );

  await pressButton('Verify');
  await screen.findByText('Needs a connection');

  expect(announce).toHaveBeenCalledWith('Needs a connection');
});
