import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressButtons,
  renderSignedIn,
} from './support/app';

jest.mock('../../src/screens/alerts/InboxScreen', () => ({
  InboxScreen: () => {
    throw new Error('Injected render error');
  },
}));

/** Opens the inbox from the Board, and presses the error screen's button. */
const crashAndRecover = async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Alerts');
  await screen.findByText('Something went wrong');
  errorSpy.mockRestore();
  await pressButton('Back to the Board');
};

beforeEach(() => renderSignedIn('mentor'));

test('the error screen leads back to the Board', async () => {
  await crashAndRecover();

  expect(await screen.findByTestId('board')).toBeOnTheScreen();
});

test('an unsent register survives a render error', async () => {
  await pressButtons(['Take attendance', 'Rest present', 'Save', 'Done']);

  await crashAndRecover();
  await pressButton('Me');

  expect(await screen.findByText('Attendance · IELTS A')).toBeOnTheScreen();
});

test('a feedback draft survives a render error', async () => {
  await pressButtons(['Feedback owed', 'IELTS A']);
  await enterText('Comment', 'Good progress');
  await pressButtons(['Back', 'Back']);

  await crashAndRecover();
  await pressButtons(['Feedback owed', 'IELTS A']);

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue(
    'Good progress',
  );
});
