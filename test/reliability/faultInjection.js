import { rejectAccess } from '../support/storageFaults.js';
import { launchDevice, relaunchDevice } from '../support/storeDriver.js';

/** Every copy of `device` draws the same questions and ids, so each run makes the same writes. */
export function copyDevice({ services }) {
  return launchDevice({
    seed: 'copy',
    storageEntries: services.storage.values,
    date: services.clock.date,
  });
}

/** Calls `runWithFault(device, setFault)` with the fault at write 0, 1, …, until none is reached. */
async function collectResultsPerWrite(initialDevice, runWithFault) {
  const results = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = await copyDevice(initialDevice);
    let writeCount = 0;
    const result = await runWithFault(device, (fault) => {
      device.services.storage.beforeWrite = () => {
        writeCount += 1;
        return writeCount === faultIndex + 1 ? fault() : undefined;
      };
    });
    if (writeCount === 0) throw new Error('action made no storage write');
    if (writeCount <= faultIndex) return results;
    results.push(result);
  }
}

/**
 * Runs `action(device)` once for each of its storage writes, and stops the app before that write.
 * @returns {Promise<Array<{ stoppedDevice, device }>>} `device` is the relaunched one.
 */
export function stopAtEachWrite(initialDevice, action) {
  return collectResultsPerWrite(initialDevice, async (stoppedDevice, setFault) => {
    const stop = new Promise((resolveStop) => setFault(() => new Promise(() => resolveStop())));
    await Promise.race([action(stoppedDevice), stop]);
    return { stoppedDevice, device: await relaunchDevice(stoppedDevice) };
  });
}

/**
 * Runs `action(device)` once for each of its storage writes, and fails that write once.
 * @returns {Promise<Array<{ device, result, wasBannerShown }>>} `result` is that of `action`.
 */
export function failEachWrite(initialDevice, action) {
  return collectResultsPerWrite(initialDevice, async (device, setFault) => {
    let wasBannerShown = false;
    device.saveStatusStore.subscribe(({ isFailing }) => {
      wasBannerShown ||= isFailing;
    });
    setFault(rejectAccess);
    const result = await action(device);
    await device.flushSaves();
    return { device, result, wasBannerShown };
  });
}
