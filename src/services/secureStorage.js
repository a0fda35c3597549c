import * as SecureStore from 'expo-secure-store';

/** Strings in the iOS keychain or under an Android Keystore key. None moves to another device. */
export function createSecureStorageService() {
  return {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  };
}
