import { z } from 'zod/v3';

const CREDENTIALS_KEY = 'adultPin';
const MARKER_KEY = 'adultPinMarker';

const credentialsSchema = z.object({ pin: z.string(), recoveryCode: z.string() });

/**
 * Stores the adult's `{ pin, recoveryCode }` in `secureStorage`. They apply only while a marker key
 * exists in `storage`: the iOS keychain outlives an uninstall, and a forgotten PIN would otherwise
 * lock every later installation. Each method rejects when storage fails.
 */
export function createPinRepository({ storage, secureStorage }) {
  const hasMarker = async () => (await storage.getItem(MARKER_KEY)) !== null;

  return {
    /** Resolves to null without a PIN, as on a new device to which only the marker was restored. */
    async loadCredentials() {
      const text = await secureStorage.getItem(CREDENTIALS_KEY);
      if (text === null || !(await hasMarker())) return null;
      return credentialsSchema.parse(JSON.parse(text));
    },

    // The write that activates `credentials` is always the last, so a rejection changes nothing.
    async saveCredentials(credentials) {
      const isMarkerMissing = !(await hasMarker());
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      if (isMarkerMissing) await storage.setItem(MARKER_KEY, 'true');
    },

    async removeCredentials() {
      await storage.multiRemove([MARKER_KEY]);
      // Without the marker the credentials no longer apply, so this failure is harmless.
      await secureStorage.removeItem(CREDENTIALS_KEY).catch(() => {});
    },
  };
}
