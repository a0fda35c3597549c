import { createSampleClass } from '../../../dev/sampleClass/sampleClass.js';
import { createStorageEntries } from '../../../dev/simulation/storageEntries.js';
import { buildNamedPlayer, buildSummary } from '../../support/classBuilders.js';
import { buildAssignment } from '../../support/domainBuilders.js';
import { buildPlayer, library } from '../../support/progressBuilders.js';
import { getControl, openAdultScreen, openPlayer, tapControl, tapDigits } from '../pageDriver.js';
import { getPlayerEntries } from './tourStorage.js';

const PIN = '2468';
const NAME_LIST = '1. Ava\n2. José 🦊\n\n3. sam\n4. Maximiliana Featherstone\n5. Mary\tJo';

/** The sample class, plus the widest possible row and a player who has not started. */
function getClassEntries() {
  const widestPlayer = buildPlayer({
    name: 'Alexandria Rodriguez',
    chapterSummaries: Object.fromEntries(library.chapters.map(({ id }) => [id, buildSummary()])),
    assignments: [buildAssignment({ chapterId: 'place-value', scores: [4, 5] })],
  });
  return createStorageEntries([
    ...createSampleClass(library, new Date()),
    { player: widestPlayer, histories: {} },
    { player: buildNamedPlayer('Bao'), histories: {} },
  ]);
}

function scrollToHeading(page, name) {
  return getControl(page, name, 'heading').evaluate((heading) => heading.scrollIntoView());
}

async function submitDigits(page, digits) {
  await tapDigits(page, digits);
  await tapControl(page, 'Enter');
}

const classTour = {
  name: 'class',
  getStorageEntries: getClassEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Progress');
    await tapControl(page, 'Class', 'tab');
    await inspectScreen('class');
    await scrollToHeading(page, 'Class mastery by theme');
    await inspectScreen('class-table');
    await scrollToHeading(page, 'Small groups');
    await inspectScreen('class-groups');
    await tapControl(page, 'Pick a chapter for this group');
    await inspectScreen('assign-chapter');
    await tapControl(page, /^Assign to: /);
    await inspectScreen('assign-chapter-players');
  },
};

const addSeveralPlayersTour = {
  name: 'add-several-players',
  getStorageEntries: getPlayerEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Settings');
    await tapControl(page, 'Add several players');
    await inspectScreen('add-several-empty');
    await getControl(page, 'Names, one per line', 'textbox').fill(NAME_LIST);
    await inspectScreen('add-several-preview');
    await tapControl(page, 'Add 3 players');
    await inspectScreen('add-several-added');
  },
};

const adultPinTour = {
  name: 'adult-pin',
  getStorageEntries: getPlayerEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Settings');
    await tapControl(page, 'Adult PIN');
    await inspectScreen('pin-off');
    await tapControl(page, 'Set a PIN');
    await submitDigits(page, PIN);
    await tapDigits(page, PIN);
    await inspectScreen('pin-confirm');
    await tapControl(page, 'Enter');
    await inspectScreen('pin-recovery-code');
    const recoveryCode = await page.getByTestId('recovery-code').innerText();
    await tapControl(page, 'Save PIN');
    await inspectScreen('pin-on');

    await page.reload();
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Settings');
    await submitDigits(page, '1111');
    await inspectScreen('gate-pin');
    await tapControl(page, 'Forgot the PIN?');
    await tapDigits(page, recoveryCode.replace(' ', ''));
    await inspectScreen('gate-recovery');
    await tapControl(page, 'Enter');
    await inspectScreen('gate-pin-reset');
  },
};

const unreadablePinTour = {
  name: 'unreadable-pin',
  getStorageEntries: () => [
    ...getPlayerEntries(),
    ['adultPinMarker', 'true'],
    ['secureStorage:adultPin', 'invalid JSON'],
  ],
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Settings');
    await inspectScreen('gate-pin-unreadable');
  },
};

export const classroomTours = [classTour, addSeveralPlayersTour, adultPinTour, unreadablePinTour];
