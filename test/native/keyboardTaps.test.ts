import {
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';
import { enterText, pressButtons, renderSignedIn } from './support/app';
import { STUDENT } from './support/fixtures';

const capturesTap = ({ type, props }) =>
  type === ScrollView &&
  !['handled', 'always'].includes(props.keyboardShouldPersistTaps);

/**
 * While the keyboard is open, an ancestor ScrollView without `keyboardShouldPersistTaps`
 * captures the tap to dismiss it, even from outside a Modal. The preset's ScrollView mock does not.
 */
const pressWithKeyboardOpen = async element => {
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (capturesTap(ancestor)) {
      return;
    }
  }
  await fireEventAsync.press(element);
};

test('the first tap on Send posts the reply', async () => {
  const server = await renderSignedIn('support');
  await pressButtons(['Support tickets', STUDENT.fullName]);
  await enterText('Reply', 'Room 204');

  await pressWithKeyboardOpen(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(server.replyToTicket).toHaveBeenCalledTimes(1));
});

test.each([
  ['branch_manager', ['Bookings to verify', STUDENT.fullName], 'decideBooking'],
  ['moderator', ['Moderation'], 'decideModeration'],
])(
  '%s: the first tap on Reject in %j calls %s',
  async (role, buttonNames, callable) => {
    const server = await renderSignedIn(role);
    await pressButtons([...buttonNames, 'Reject']);
    await enterText(/^Reason/, 'Duplicate');

    const sheet = within(screen.UNSAFE_getByType(Modal));
    await pressWithKeyboardOpen(sheet.getByRole('button', { name: 'Reject' }));

    await waitFor(() => expect(server[callable]).toHaveBeenCalledTimes(1));
  },
);
