import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButtons, renderSignedIn } from './support/app';
import { STUDENT } from './support/fixtures';

const FORMATTED_PHONE = '+998 90 123 45 67';
const openURL = jest.mocked(Linking.openURL);

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
});

test.each([
  ['branch_manager', ['Bookings to verify', STUDENT.fullName, FORMATTED_PHONE]],
  ['mentor', ['Groups', 'IELTS A', FORMATTED_PHONE]],
  ['support', ['Support tickets', STUDENT.fullName, 'Call']],
])('%s: pressing %j opens a tel: URL', async (role, buttonNames) => {
  await renderSignedIn(role);

  await pressButtons(buttonNames);

  expect(openURL.mock.calls).toEqual([['tel:+998901234567']]);
});

test('a device without a dialer shows the number instead', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await renderSignedIn('support');

  await pressButtons(['Support tickets', STUDENT.fullName, 'Call']);

  expect(await screen.findByText(FORMATTED_PHONE)).toBeOnTheScreen();
});
