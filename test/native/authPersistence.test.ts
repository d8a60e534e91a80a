import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  initializeAuth,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { keychain } from '../../src/api/keychain';
import { splitPersistence } from '../../src/api/persistence';
import {
  FIREBASE_OPTIONS,
  installFakeFirebase,
  REFRESH_TOKEN,
} from './support/fakeFirebase';
import { fakeKeychainModule, keychainEntries } from './support/fakeKeychain';
import { USER_ID } from './support/fixtures';

const deleteApps = () => Promise.all(getApps().map(deleteApp));

/** Creates a new Auth instance over the same storage, as a restart of the app does. */
const restartAuth = async () => {
  await deleteApps();
  const auth = initializeAuth(initializeApp(FIREBASE_OPTIONS), {
    persistence: splitPersistence(keychain),
  });
  await auth.authStateReady();
  return auth;
};

const signIn = auth =>
  signInWithEmailAndPassword(auth, 'staff@school.example', 'fake-password');

beforeEach(async () => {
  installFakeFirebase('mentor');
  keychainEntries.clear();
  await AsyncStorage.clear();
  await signIn(await restartAuth());
});

afterEach(deleteApps);

test('a sign-in survives a restart', async () => {
  const { currentUser } = await restartAuth();

  expect(currentUser.uid).toBe(USER_ID);
  expect(currentUser.refreshToken).toBe(REFRESH_TOKEN);
});

test('signing out deletes the keychain entry', async () => {
  await signOut(await restartAuth());

  expect(keychainEntries.size).toBe(0);
});

test('a keychain entry that survives a reinstall signs nobody in', async () => {
  await AsyncStorage.clear();

  expect((await restartAuth()).currentUser).toBeNull();
});

test('app data restored without its keychain entry signs nobody in', async () => {
  keychainEntries.clear();

  expect((await restartAuth()).currentUser).toBeNull();
});

test('the keychain entry cannot migrate to another device', () => {
  const [entry] = keychainEntries.values();

  expect(entry.accessible).toMatch(/ThisDeviceOnly$/);
  expect(entry).not.toHaveProperty('cloudSync');
});

test('the keychain entry needs no biometric prompt', () => {
  const [entry] = keychainEntries.values();

  expect(entry.storage).toMatch(/NoAuth$/);
  expect(entry).not.toHaveProperty('accessControl');
});

describe('when the keychain read fails at startup', () => {
  let auth;

  beforeEach(async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const readSpy = jest
      .spyOn(fakeKeychainModule, 'getGenericPasswordForOptions')
      .mockRejectedValue(new Error('Decryption failed'));
    auth = await restartAuth();
    readSpy.mockRestore();
    warnSpy.mockRestore();
  });

  test('Auth starts signed out', () => {
    expect(auth.currentUser).toBeNull();
  });

  test('the next sign-in is persisted', async () => {
    await signIn(auth);

    expect((await restartAuth()).currentUser.uid).toBe(USER_ID);
  });
});
