import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';
import { connectFirebase } from '../api/firebase';
import type { FirebaseSettings, SecretStore } from '../api/settings';
import { restoreLanguage } from '../i18n';
import type { PushChannel } from '../notifications/PushChannel';
import { createAccount } from './account';

/** What an entry point hands to the app. */
export interface Surroundings {
  firebase: FirebaseSettings;
  secrets: SecretStore;
  push?: PushChannel;
}

/** Reads what the phone has stored. It never waits for the network. */
export const launch = once(
  async ({ firebase, secrets, push }: Surroundings) => {
    connectFirebase(firebase, secrets);
    const account = createAccount(AsyncStorage, push);
    await Promise.all([account.start(), restoreLanguage()]);
    return account;
  },
);
