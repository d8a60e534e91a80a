import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from './settings';

const service = 'uz.bugun.staff.sign-in';

/** The iOS Keychain or Android Keystore. The secret stays on this phone and needs no prompt. */
export const keychain: SecretStore = {
  read: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  write: async secret => {
    await setGenericPassword('tokens', secret, {
      service,
      // A token refresh may finish after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  erase: async () => {
    await resetGenericPassword({ service });
  },
};
