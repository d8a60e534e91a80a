import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import {
  enterText,
  pressButton,
  pressButtons,
  renderSignedIn,
} from './support/app';
import { STUDENT } from './support/fixtures';

// The Jest preset resolves iOS modules, and BackHandler does nothing on iOS.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const SHEET_TITLE = 'Why reject this booking?';
const BOOKING_SCREEN_TEXT = 'Booked';

/** Android sends the press to a visible Modal, and to BackHandler only if there is none. */
const pressBackButton = () =>
  act(async () => {
    const modal = screen
      .UNSAFE_queryAllByType(Modal)
      .find(({ props }) => props.visible);
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });

const closeSheetWithBackButton = async () => {
  await screen.findByText(SHEET_TITLE);
  await pressBackButton();
  await waitFor(() =>
    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen(),
  );
};

beforeEach(async () => {
  await renderSignedIn('branch_manager');
  await pressButtons(['Bookings to verify', STUDENT.fullName, 'Reject']);
});

test('the first press closes the sheet and keeps the screen', async () => {
  await closeSheetWithBackButton();

  expect(screen.getByText(BOOKING_SCREEN_TEXT)).toBeOnTheScreen();
});

test('the second press returns to the list', async () => {
  await closeSheetWithBackButton();

  await pressBackButton();

  expect(screen.queryByText(BOOKING_SCREEN_TEXT)).not.toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Bookings to verify' }),
  ).toBeOnTheScreen();
});

test('closing the sheet keeps the typed reason', async () => {
  await enterText('Reason', 'Wrong level');

  await closeSheetWithBackButton();
  await pressButton('Reject');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(
    'Wrong level',
  );
});
