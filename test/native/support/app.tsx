import {
  act,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../../App';
import { launch } from '../../../src/access/launch';
import { keychain } from '../../../src/api/keychain';
import { FIREBASE_OPTIONS, installFakeFirebase } from './fakeFirebase';
import { NOW } from './fixtures';

const APP_PROPS = {
  firebase: { options: FIREBASE_OPTIONS },
  secrets: keychain,
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

// The app launches once per test file, so each test signs its user out.
afterEach(async () => {
  const account = await launch(APP_PROPS);
  await act(account.signOut);
});

export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Presses the control whose text or accessibility label is `name`, once it is rendered. */
export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

export const pressButtons = async names => {
  for (const name of names) {
    await pressButton(name);
  }
};

export const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const signIn = async () => {
  await enterText('Email', 'staff@school.example');
  await enterText('Password', 'fake-password');
  await pressButton('Sign in');
  await screen.findByTestId('board');
};

/** Renders the app and signs in as `role`. Returns the fake server's handlers. */
export const renderSignedIn = async role => {
  const server = installFakeFirebase(role);
  render(<App {...APP_PROPS} />);
  await signIn();
  return server;
};
