import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Stays out of backups, so a restored phone signs in afresh.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The session token. One that the keychain can no longer decrypt reads as none. */
export const secret = {
  read(): string | null {
    try {
      return SecureStore.getItem(KEY, OPTIONS);
    } catch {
      return null;
    }
  },
  write: (value: string | null): Promise<void> =>
    value === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, value, OPTIONS),
};
