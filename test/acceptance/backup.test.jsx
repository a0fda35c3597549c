import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createRange } from '@/domain/collections';
import { parseBackup } from '@/storage/backupFormat';
import {
  createServicesWithPlayers,
  getPlayerTile,
  launchApp,
  openAdultScreen,
  openPlayer,
  passGate,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { BACKUP_TEXT, editBackup } from '../support/backupFixture';
import { buildPlayer } from '../support/progressBuilders';
import { rejectAccess } from '../support/storageFaults';

const WAIT_OPTIONS = { timeout: 60_000 };

async function launchToBackup(names = ['Sam']) {
  const players = names.map((name, index) => buildPlayer({ id: `local-${index}`, name }));
  const services = await launchApp(createServicesWithPlayers(players));
  await openPlayer(names[0]);
  await openAdultScreen('Settings');
  await pressControl('Backup and restore');
  return services;
}

/** Presses a control that starts an export or an import, and waits until that has ended. */
async function runTask(controlName) {
  await pressControl(controlName);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0), WAIT_OPTIONS);
}

async function chooseFile(services, text = BACKUP_TEXT, overrides = {}) {
  const file = services.filePicker.selectFile(text, overrides);
  await runTask('Choose a backup file');
  return file;
}

function chooseOption(groupName, optionName) {
  fireEvent.press(within(screen.getByLabelText(groupName)).getByLabelText(optionName));
}

async function getNamesAfterRelaunch(services) {
  await relaunchApp(services);
  const tiles = screen.getAllByLabelText(/, \d+%$/);
  return tiles.map((tile) => tile.props.accessibilityLabel.split(', ')[0]);
}

function getExportedNames({ files }) {
  return parseBackup(files.sharedFiles[0].text).players.map(({ player }) => player.name);
}

describe('export', () => {
  it('shares all players as a JSON file', async () => {
    const services = await launchToBackup(['Ava', 'Sam']);
    await runTask('Export a backup');
    expect(services.files.sharedFiles).toMatchObject([
      {
        fileName: 'Fourleaf-Math-backup-2-players-2027-01-11-120000.json',
        mimeType: 'application/json',
      },
    ]);
    expect(getExportedNames(services)).toEqual(['Ava', 'Sam']);
  });

  it('shares one chosen player', async () => {
    const services = await launchToBackup(['Ava', 'Sam']);
    await pressControl('One player');
    await pressControl('Ava: choose another player');
    await pressControl('Sam');
    await runTask('Export a backup');
    expect(getExportedNames(services)).toEqual(['Sam']);
  });

  it('keeps the chosen player for the next export', async () => {
    await launchToBackup(['Ava', 'Sam']);
    await pressControl('One player');
    await runTask('Export a backup');
    expect(screen.getByLabelText('One player')).toBeChecked();
  });

  it('carries players only, so no entitlement or PIN', async () => {
    const services = await launchToBackup();
    await runTask('Export a backup');
    expect(JSON.parse(services.files.sharedFiles[0].text)).toEqual({
      format: 'fourleaf-math-backup',
      formatVersion: 1,
      exportedAt: services.clock.date.toISOString(),
      players: [{ player: buildPlayer({ id: 'local-0' }), histories: {} }],
    });
  });

  it('says when the file could not be written', async () => {
    const services = await launchToBackup();
    services.files.isFailing = true;
    await runTask('Export a backup');
    expect(screen.getByText('The backup was not made')).toBeOnTheScreen();
  });

  it('shares no partial backup when stored answers cannot be read', async () => {
    const services = await launchToBackup();
    services.storage.getAllKeys = rejectAccess;
    await runTask('Export a backup');
    expect(screen.getByText('Some saved data did not open')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });
});

describe('import', () => {
  it('restores a backup on a new phone, from Add player through the gate', async () => {
    const services = await launchApp();
    await pressControl('Add player');
    await pressControl('Restore a backup');
    await passGate();
    await chooseFile(services);
    await runTask('Import');
    expect(screen.getByText('3 players added.')).toBeOnTheScreen();
    await pressControl('Done');
    expect(getPlayerTile('José 🦊')).toHaveAccessibleName('José 🦊, 1%');
  });

  it('shows what it will do, and changes nothing before Import', async () => {
    const services = await launchToBackup();
    const expectedValues = new Map(services.storage.values);
    await chooseFile(services);
    chooseOption('Choice for Sam', 'Same child');
    expect(
      screen.getByText('Will be added with 21 answers, 1 quiz, 1 assignment.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Sam will gain 18 answers, 1 quiz, 2 assignments.')).toBeOnTheScreen();
    await pressControl('Back');
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('waits for a choice about each shared name', async () => {
    const services = await launchToBackup(['Ava', 'Sam']);
    await chooseFile(services);
    chooseOption('Choice for Ava', 'Same child');
    expect(screen.getByLabelText('Import')).toBeDisabled();
    chooseOption('Choice for Sam', 'Keep both');
    await runTask('Import');
    expect(await getNamesAfterRelaunch(services)).toEqual(['Ava', 'José 🦊', 'Sam', 'Sam 2']);
  });

  it.each([
    { option: 'Same child', expectedNames: ['Ava', 'José 🦊', 'Sam', 'Zoe'] },
    { option: 'Keep both', expectedNames: ['Ava', 'Ava 2', 'José 🦊', 'Sam', 'Sam 2', 'Zoe'] },
  ])('applies "$option" to all', async ({ option, expectedNames }) => {
    const services = await launchToBackup(['Ava', 'Sam', 'Zoe']);
    await chooseFile(services);
    chooseOption('Apply to all', option);
    await runTask('Import');
    expect(await getNamesAfterRelaunch(services)).toEqual(expectedNames);
  });

  it('asks and changes nothing the second time', async () => {
    const services = await launchToBackup();
    await chooseFile(services);
    chooseOption('Choice for Sam', 'Same child');
    await runTask('Import');
    await pressControl('Done');
    const expectedValues = new Map(services.storage.values);
    await chooseFile(services);
    expect(screen.getByText('Sam already has all of these answers.')).toBeOnTheScreen();
    await runTask('Import');
    expect(screen.getByText('3 players up to date.')).toBeOnTheScreen();
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('points out dates in the future', async () => {
    const services = await launchToBackup();
    services.clock.advanceDays(-30);
    await chooseFile(services);
    expect(screen.getByText(/^Some dates in this backup are in the future/)).toBeOnTheScreen();
  });

  it('says who does not fit within 50 players', async () => {
    const services = await launchToBackup(createRange(49).map((index) => `Child ${index}`));
    await chooseFile(services);
    expect(screen.getByText(/up to 50 players, so 2 players will be left out/)).toBeOnTheScreen();
    await runTask('Import');
    expect(screen.getByText('1 player added. 2 players left out.')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const services = await launchToBackup(['Zoe']);
    await chooseFile(services);
    services.storage.beforeWrite = (key) => key.includes('/chapter/') && new Promise(() => {});
    await pressControl('Import');
    await screen.findByText('1 of 3 players', {}, WAIT_OPTIONS);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  });

  it('says how far it got when the device is full', async () => {
    const services = await launchToBackup(['Zoe']);
    await chooseFile(services);
    services.storage.beforeWrite = (key) => key.includes('/chapter/') && rejectAccess();
    await runTask('Import');
    await pressControl('OK');
    expect(screen.getByText(/^Imported 1 of 3 players. José 🦊 was not added./)).toBeOnTheScreen();
    expect(await getNamesAfterRelaunch(services)).toEqual(['Ava', 'Zoe']);
  });

  it.each([
    { text: BACKUP_TEXT.slice(0, -200), expectedTitle: 'This backup is cut short or damaged' },
    { text: '{"name":"shopping list"}', expectedTitle: 'This is not a Fourleaf Math backup' },
    {
      text: editBackup((backup) => Object.assign(backup, { formatVersion: 2 })),
      expectedTitle: 'This backup is from a newer version',
    },
    {
      text: editBackup(({ players }) => delete players[2].histories),
      expectedTitle: 'This backup is damaged',
    },
    {
      overrides: { byteCount: 129 * 2 ** 20, readText: rejectAccess },
      expectedTitle: 'This file is over 128 MB',
    },
    { overrides: { readText: rejectAccess }, expectedTitle: 'This file did not open' },
  ])(
    'says "$expectedTitle" and keeps nothing of the file',
    async ({ text, overrides, expectedTitle }) => {
      const services = await launchToBackup();
      const expectedValues = new Map(services.storage.values);
      const file = await chooseFile(services, text, overrides);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(services.storage.values).toEqual(expectedValues);
      expect(file.isReleased).toBe(true);
    },
  );

  it('shows no message when the picker is cancelled', async () => {
    await launchToBackup();
    await runTask('Choose a backup file');
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(screen.getByLabelText('Choose a backup file')).toBeEnabled();
  });
});
