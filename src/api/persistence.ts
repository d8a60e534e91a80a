import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';
import type { SecretStore } from './settings';

interface StoredUser {
  uid: string;
  stsTokenManager: unknown;
}

/**
 * Keeps Auth's tokens in the secret store and the rest of its record in
 * AsyncStorage. Auth wants a class, and calls the underscored methods.
 */
export const splitPersistence = (secrets: SecretStore): Persistence =>
  class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    async _set(key: string, { stsTokenManager, ...user }: StoredUser) {
      await secrets.write(JSON.stringify({ uid: user.uid, stsTokenManager }));
      await AsyncStorage.setItem(key, JSON.stringify(user));
    }

    async _get(key: string) {
      const halves = await Promise.all([
        AsyncStorage.getItem(key),
        secrets.read(),
      ]);
      const [user, tokens] = halves.map((half): Partial<StoredUser> | null =>
        JSON.parse(half ?? 'null'),
      );
      // Half a record is nobody: iOS keeps the keychain when the app is removed.
      return user && user.uid === tokens?.uid ? { ...user, ...tokens } : null;
    }

    async _remove(key: string) {
      await Promise.all([secrets.erase(), AsyncStorage.removeItem(key)]);
    }

    _addListener() {}

    _removeListener() {}
  };
