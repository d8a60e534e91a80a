import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressButtons,
  renderSignedIn,
} from './support/app';
import { STUDENT } from './support/fixtures';

test.each([
  ['mentor', ["Today's sessions", 'IELTS A'], 'Rest present'],
  ['mentor', ['Feedback owed', 'IELTS A'], 'Rate everyone not yet rated'],
  ['mentor', ['Group lessons today'], 'Essay structure'],
  ['mentor', ['Groups', 'IELTS A'], STUDENT.fullName],
  ['mentor', ['Me'], 'What you can do'],
  ['mentor', ['Alerts'], 'No alerts'],
  ['branch_manager', ["Today's sessions", 'IELTS A'], 'Change room'],
  [
    'branch_manager',
    ['Queues', 'Bookings to verify', STUDENT.fullName],
    'Booked',
  ],
  ['moderator', ['Moderation'], 'Question 4 has two correct answers'],
  ['support', ['Support tickets', STUDENT.fullName], 'Quick replies'],
  ['finance', ['Payments to confirm', STUDENT.fullName], 'Confirm'],
])('%s: pressing %j renders "%s"', async (role, buttonNames, expectedText) => {
  await renderSignedIn(role);

  await pressButtons(buttonNames);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('finance: the balance lookup renders a balance', async () => {
  await renderSignedIn('finance');

  await pressButton('Balance lookup');
  await enterText('Name or phone number', 'Malika');
  await pressButton(STUDENT.fullName);

  expect(await screen.findByText('350,000 UZS')).toBeOnTheScreen();
});
