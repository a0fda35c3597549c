import { readFile } from 'node:fs/promises';
import { getControl, openAdultScreen, openPlayer, passGate, tapControl } from '../pageDriver.js';
import { getSampleClassEntries } from './tourStorage.js';

async function chooseBackupFile(page, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a backup file');
  const file = { name: 'backup.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await chooserEvent).setFiles(file);
}

async function exportBackup(page) {
  const downloadEvent = page.waitForEvent('download');
  await tapControl(page, 'Export a backup');
  return JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
}

/** Turns the device's own backup into one with two name conflicts, a new player and a known one. */
function createMixedBackup(backup) {
  const playerChanges = [
    { id: 'other-1' },
    { id: 'other-2' },
    { id: 'other-3', name: 'Wilhelmina Montaigne', createdAt: '2099-03-01T12:00:00.000Z' },
    {},
  ];
  const players = playerChanges.map((changes, index) => ({
    player: { ...backup.players[index].player, ...changes },
    histories: backup.players.at(-1).histories,
  }));
  return { ...backup, players };
}

const backupTour = {
  name: 'backup',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Settings');
    await tapControl(page, 'Backup and restore');
    const text = JSON.stringify(createMixedBackup(await exportBackup(page)));
    await tapControl(page, 'One player', 'radio');
    await inspectScreen('backup');
    await chooseBackupFile(page, text.slice(0, -100));
    await inspectScreen('backup-rejected');
    await tapControl(page, 'OK');
    await chooseBackupFile(page, text);
    await getControl(page, 'Import').waitFor();
    await inspectScreen('import-preview');
    await tapControl(page, 'Keep both', 'radio');
    await page.getByText(/will gain/).scrollIntoViewIfNeeded();
    await inspectScreen('import-choices');
    await tapControl(page, 'Import');
    await getControl(page, 'Done').waitFor();
    await inspectScreen('import-finished');
  },
};

const restoreTour = {
  name: 'restore',
  async run(page, inspectScreen) {
    await tapControl(page, 'Add player');
    await tapControl(page, 'Restore a backup');
    await passGate(page);
    await inspectScreen('restore');
    // A read that never ends keeps the progress screen open.
    await page.evaluate(() => {
      File.prototype.text = () => new Promise(() => {});
    });
    await chooseBackupFile(page, '{}');
    await inspectScreen('backup-progress');
  },
};

export const backupTours = [backupTour, restoreTour];
