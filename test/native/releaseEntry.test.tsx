import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { REGION } from '../../src/domain/calls';
import { signIn } from './support/app';
import {
  ID_TOKEN,
  installFakeFirebase,
  REFRESH_TOKEN,
} from './support/fakeFirebase';
import { keychainEntries } from './support/fakeKeychain';
import { USER_ID } from './support/fixtures';

jest.mock(
  '../../firebase.app.json',
  () => require('./support/fakeFirebase').FIREBASE_OPTIONS,
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getComponent] = registerComponent.mock.calls[0];

beforeEach(async () => {
  const ReleaseApp = getComponent();
  installFakeFirebase('mentor');
  render(<ReleaseApp />);
  await signIn();
});

test('registers the component name that the native projects load', () => {
  expect(registeredName).toBe('Bugun');
});

test('calls the functions of the project in firebase.app.json', () => {
  expect(fetch).toHaveBeenCalledWith(
    `https://${REGION}-school.cloudfunctions.net/getPermissionMap`,
    expect.anything(),
  );
});

test('stores the refresh token in the keychain', () => {
  const [entry] = keychainEntries.values();
  expect(entry.password).toContain(REFRESH_TOKEN);
});

test('stores no token in AsyncStorage', async () => {
  const keys = await AsyncStorage.getAllKeys();
  const contents = JSON.stringify(await AsyncStorage.getMany(keys));

  expect(contents).toContain(USER_ID);
  expect(contents).not.toContain(ID_TOKEN);
  expect(contents).not.toContain(REFRESH_TOKEN);
});
