import { createFakeStorage } from './fakeStorage.js';

/** An in-memory secure storage, with the `values` and the fault hooks of `createFakeStorage`. */
export function createFakeSecureStorageService() {
  const storage = createFakeStorage();
  return Object.assign(storage, { removeItem: (key) => storage.multiRemove([key]) });
}
