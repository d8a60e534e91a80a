/** In-memory replacement for react-native-keychain's native module. Entries are keyed by service. */
export const keychainEntries = new Map();

export const fakeKeychainModule = {
  setGenericPasswordForOptions: async (options, username, password) => {
    keychainEntries.set(options.service, { ...options, username, password });
    return options;
  },
  getGenericPasswordForOptions: async ({ service }) =>
    keychainEntries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    keychainEntries.delete(service),
};
