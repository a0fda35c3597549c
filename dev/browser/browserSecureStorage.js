const KEY_PREFIX = 'secureStorage:';

/** A browser has no keychain, so the preview keeps these values unencrypted in localStorage. */
export function createBrowserSecureStorageService() {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
