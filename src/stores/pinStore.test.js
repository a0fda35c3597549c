import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { rejectAccess } from '../../test/support/storageFaults.js';
import { createDialogStore } from './dialogStore.js';
import { createPinStore } from './pinStore.js';

const CREDENTIALS = { pin: '0246', recoveryCode: '12345678' };
const NEXT_CREDENTIALS = { pin: '1357', recoveryCode: '87654321' };

let services;

async function loadPinState() {
  const pinStore = createPinStore({ services, dialogStore: createDialogStore() });
  await pinStore.getState().loadPin();
  return pinStore.getState();
}

async function savePin(credentials) {
  return (await loadPinState()).savePin(credentials);
}

beforeEach(async () => {
  services = createFakeServices();
  await savePin(CREDENTIALS);
});

afterEach(() => jest.useRealTimers());

it('loads the saved credentials', async () => {
  expect(await loadPinState()).toMatchObject({ status: 'enabled', credentials: CREDENTIALS });
});

it('writes only a marker to unencrypted storage', () => {
  expect([...services.storage.values]).toEqual([['adultPinMarker', 'true']]);
});

it.each([
  { event: 'an iOS reinstall', clearedService: 'storage' },
  { event: 'a restore to a new device', clearedService: 'secureStorage' },
])('has no PIN after $event', async ({ clearedService }) => {
  services[clearedService].values.clear();

  expect((await loadPinState()).status).toBe('disabled');
});

it.each(['storage', 'secureStorage'])('is unreadable when a read of %s fails', async (name) => {
  services[name].beforeRead = rejectAccess;

  expect((await loadPinState()).status).toBe('unreadable');
});

it.each(['{', '{}', 'null'])('is unreadable when the stored value is %s', async (value) => {
  await services.secureStorage.setItem('adultPin', value);

  expect((await loadPinState()).status).toBe('unreadable');
});

it('is unreadable when the read times out', async () => {
  jest.useFakeTimers();
  services.secureStorage.beforeRead = () => new Promise(() => {});
  const statePromise = loadPinState();
  await jest.runAllTimersAsync();

  expect((await statePromise).status).toBe('unreadable');
});

it('keeps the previous credentials when a save fails', async () => {
  services.secureStorage.beforeWrite = rejectAccess;
  await savePin(NEXT_CREDENTIALS);

  expect((await loadPinState()).credentials).toEqual(CREDENTIALS);
});

it('activates no PIN when the marker write fails', async () => {
  services.storage.values.clear();
  services.storage.beforeWrite = rejectAccess;
  await savePin(NEXT_CREDENTIALS);

  expect((await loadPinState()).status).toBe('disabled');
});

it('removes the PIN even when secure storage refuses the deletion', async () => {
  services.secureStorage.beforeWrite = rejectAccess;
  await (await loadPinState()).removePin();

  expect((await loadPinState()).status).toBe('disabled');
});
