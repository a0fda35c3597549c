import { screen } from '@testing-library/react-native';
import { launchToHome, openAdultScreen, pressControl, typeText } from '../support/appDriver';
import { rejectAccess } from '../support/storageFaults';
import { getPlayerNames, relaunchDevice } from '../support/storeDriver';

const FIELD_NAME = 'Names, one per line';
let services;

beforeEach(async () => {
  services = await launchToHome();
  await openAdultScreen('Settings');
  await pressControl('Add several players');
});

it('saves the pasted names', async () => {
  await typeText(FIELD_NAME, '\ufeff1.\tAva\r\n\r\n2.\tJosé 🦊\r\n');
  await pressControl('Add 2 players');

  expect(getPlayerNames(await relaunchDevice({ services }))).toEqual(['Ava', 'José 🦊', 'Sam']);
});

it('previews accepted and refused names before saving', async () => {
  await typeText(FIELD_NAME, '1. Ava\n2. sam');

  expect(screen.getByText('Ava')).toBeOnTheScreen();
  expect(screen.getByLabelText('sam: Name already used')).toBeOnTheScreen();
});

it('keeps only the refused lines in the field', async () => {
  await typeText(FIELD_NAME, 'Ava\nsam\nMaximiliana Featherstone\nBen');
  await pressControl('Add 2 players');

  expect(screen.getByLabelText(FIELD_NAME)).toHaveDisplayValue('sam\nMaximiliana Featherstone');
});

it('adds a refused name once it is corrected', async () => {
  await typeText(FIELD_NAME, 'Ava\nSam');
  await pressControl('Add 1 player');
  await typeText(FIELD_NAME, 'Sam B');
  await pressControl('Add 1 player');

  expect(getPlayerNames(await relaunchDevice({ services }))).toEqual(['Ava', 'Sam', 'Sam B']);
});

it('refuses a very long paste without losing the earlier text', async () => {
  await typeText(FIELD_NAME, 'Ava');
  await typeText(FIELD_NAME, 'Ava\n'.repeat(1_000_000));

  expect(screen.getByText(/^That is too much text/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_NAME)).toHaveDisplayValue('Ava');
});

it('reports a failed save and keeps the text', async () => {
  services.storage.beforeWrite = rejectAccess;
  await typeText(FIELD_NAME, 'Ava');
  await pressControl('Add 1 player');
  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  await pressControl('OK');

  expect(screen.getByLabelText(FIELD_NAME)).toHaveDisplayValue('Ava');
});

it('asks before discarding names', async () => {
  await typeText(FIELD_NAME, 'Ava');
  await pressControl('Back');

  expect(screen.getByText('Leave this page?')).toBeOnTheScreen();
});
