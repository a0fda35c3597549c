import { getWrongResponse } from '../../dev/simulation/responses.js';
import { getAssignmentStatus } from '../../src/domain/assignments.js';
import {
  assignChapter,
  getNeedResponse,
  launchWithPlayers,
  NEED_CHAPTER_ID,
  NEED_ID,
} from '../support/sampleDevices.js';
import {
  answerQuestion,
  exportBackup,
  findPlayer,
  finishQuiz,
  getPlayerNames,
  importBackup,
  loadProgresses,
  openQuiz,
  practiceChapter,
  previewBackup,
  relaunchDevice,
} from '../support/storeDriver.js';

const getSam = (device) => findPlayer(device, 'Sam');

async function importFrom(sourceDevice, device, choice) {
  await importBackup(device, await exportBackup(sourceDevice), choice);
}

async function previewActions(sourceDevice, device) {
  const steps = await previewBackup(device, await exportBackup(sourceDevice));
  return steps.map((step) => step.action);
}

describe('a player who is on both devices', () => {
  let device;
  let tablet;
  let assignmentId;

  beforeEach(async () => {
    device = await launchWithPlayers(['Sam']);
    assignmentId = await assignChapter(device, 'Sam', 'place-value');
    tablet = await relaunchDevice(device);
    tablet.services.clock.advanceDays(1);
  });

  it('gains the missing attempts and quizzes', async () => {
    await practiceChapter(device, 'Sam', 'place-value', getWrongResponse);
    await practiceChapter(tablet, 'Sam', 'place-value');
    await importFrom(tablet, device);
    const [{ player, histories }] = await loadProgresses(device);
    expect(histories['place-value'].attempts).toHaveLength(20);
    expect(player.chapterSummaries['place-value']).toMatchObject({ quizCount: 2, bestScore: 10 });
  });

  it('keeps the local power-ups and profile', async () => {
    await practiceChapter(tablet, 'Sam', 'place-value');
    await tablet.playerStore
      .getState()
      .editPlayer(getSam(tablet).id, { name: 'Samuel', avatarId: 'owl', autoReadOn: true });
    await importFrom(tablet, device);
    expect(getSam(device)).toMatchObject({
      avatarId: 'fox',
      autoReadOn: false,
      powerUps: { fiftyFifty: 0, secondChance: 0, skip: 0 },
    });
  });

  it('has an assignment’s scores from both devices, oldest first', async () => {
    await practiceChapter(device, 'Sam', 'place-value', getWrongResponse);
    await practiceChapter(tablet, 'Sam', 'place-value');
    await importFrom(device, tablet);
    expect(getSam(tablet).assignments).toMatchObject([
      { quizScores: [{ score: 0 }, { score: 10 }] },
    ]);
  });

  it('does not get a cancelled assignment back', async () => {
    device.playerStore.getState().cancelAssignment(getSam(device).id, assignmentId);
    await importFrom(tablet, device);
    expect(getSam(device).assignments.map(getAssignmentStatus)).toEqual(['cancelled']);
  });

  it('has the later check-up result of a theme, whichever device imports', async () => {
    for (const playedDevice of [device, tablet]) {
      await openQuiz(playedDevice, 'Sam', { mode: 'diagnostic', themeId: 'numbers-operations' });
      await finishQuiz(playedDevice);
    }
    const expectedResults = getSam(tablet).diagnosticResults;
    await importFrom(device, tablet);
    await importFrom(tablet, device);
    expect(getSam(device).diagnosticResults).toEqual(expectedResults);
  });

  it('keeps an unfinished quiz that is later than the backup’s', async () => {
    await practiceChapter(tablet, 'Sam', 'place-value');
    device.services.clock.advanceDays(2);
    await openQuiz(device, 'Sam', { mode: 'practice', chapterId: NEED_CHAPTER_ID });
    await answerQuestion(device);
    const { quiz } = getSam(device);
    await importFrom(tablet, device);
    expect(getSam(device).quiz).toEqual(quiz);
  });

  it('has a need resolved by later answers on the other device', async () => {
    await practiceChapter(device, 'Sam', NEED_CHAPTER_ID, getNeedResponse);
    await practiceChapter(tablet, 'Sam', NEED_CHAPTER_ID);
    await practiceChapter(tablet, 'Sam', NEED_CHAPTER_ID);
    await importFrom(tablet, device);
    expect(getSam(device).needs).toMatchObject([{ misconceptionId: NEED_ID, status: 'resolved' }]);
  });

  it('gains a need whose examples are no longer in the history', async () => {
    await practiceChapter(tablet, 'Sam', NEED_CHAPTER_ID, getNeedResponse);
    await practiceChapter(tablet, 'Sam', 'place-value');
    const backup = JSON.parse(await exportBackup(tablet));
    backup.players[0].histories[NEED_CHAPTER_ID].attempts = [];
    await importBackup(device, JSON.stringify(backup));
    expect(getSam(device).needs).toMatchObject([{ misconceptionId: NEED_ID, status: 'active' }]);
  });
});

describe('the same name under another id', () => {
  let device;
  let tablet;

  beforeEach(async () => {
    device = await launchWithPlayers(['Ava', 'Sam']);
    tablet = await launchWithPlayers(['Sam'], { seed: 'tablet' });
  });

  it('is asked about', async () => {
    expect(await previewActions(tablet, device)).toEqual(['ask']);
  });

  it.each([
    { choice: 'sameChild', expectedNames: ['Ava', 'Sam'] },
    { choice: 'keepBoth', expectedNames: ['Ava', 'Sam', 'Sam 2'] },
  ])('remembers $choice for the tablet’s next backup', async ({ choice, expectedNames }) => {
    await importFrom(tablet, device, choice);
    await practiceChapter(tablet, 'Sam', 'place-value');
    const laterDevice = await relaunchDevice(device);
    expect(await previewActions(tablet, laterDevice)).toEqual(['merge']);
    await laterDevice.backupStore.getState().confirmImport();
    expect(getPlayerNames(laterDevice)).toEqual(expectedNames);
    expect(findPlayer(laterDevice, expectedNames.at(-1)).chapterSummaries).toHaveProperty(
      'place-value',
    );
  });

  it('is not asked about when the gathered backup goes back to the tablet', async () => {
    await importFrom(tablet, device, 'sameChild');
    expect(await previewActions(device, tablet)).toEqual(['add', 'merge']);
  });
});
