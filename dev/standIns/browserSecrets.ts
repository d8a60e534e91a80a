import type { SecretStore } from '../../src/api/settings';

const KEY = 'keychain';

/** A browser has no keychain, and the emulator's tokens open nothing real. */
export const browserSecrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  erase: async () => localStorage.removeItem(KEY),
};
