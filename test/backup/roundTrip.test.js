import * as fc from 'fast-check';
import { getWrongResponse } from '../../dev/simulation/responses.js';
import { createRange } from '../../src/domain/collections.js';
import { POWER_UP_TYPES } from '../../src/domain/powerUps.js';
import { library } from '../support/progressBuilders.js';
import {
  assignChapter,
  getNeedResponse,
  launchWithPlayers,
  NEED_CHAPTER_ID,
} from '../support/sampleDevices.js';
import {
  exportBackup,
  getActivePlayer,
  importBackup,
  launchDevice,
  loadProgresses,
  openQuiz,
  practiceChapter,
  relaunchDevice,
} from '../support/storeDriver.js';

const NAMES = ['<b>&"', '=1+1', 'José 🦊'];

const RESPONSE_GETTERS = {
  correct: (question) => question.answer,
  wrong: getWrongResponse,
  misconception: getNeedResponse,
};

const answerArbitrary = fc.record({
  responseKind: fc.constantFrom(...Object.keys(RESPONSE_GETTERS)),
  aid: fc.constantFrom(null, null, 'clued', 'calculatorUsed'),
  powerUpType: fc.constantFrom(null, ...POWER_UP_TYPES),
});

const sessionArbitrary = fc.record({
  name: fc.constantFrom(NAMES[0], NAMES[0], NAMES[0], NAMES[1]),
  request: fc.oneof(
    { weight: 3, arbitrary: fc.constant({ mode: 'practice', chapterId: NEED_CHAPTER_ID }) },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        { mode: 'review' },
        { mode: 'diagnostic', themeId: 'numbers-operations' },
      ),
    },
  ),
  elapsedDayCount: fc.integer({ min: -2, max: 4 }),
  isAssigned: fc.boolean(),
  answers: fc.array(answerArbitrary, { minLength: 7, maxLength: 20 }),
});

async function playSession(device, { name, request, elapsedDayCount, isAssigned, answers }) {
  const actions = device.quizStore.getState();
  device.services.clock.advanceDays(elapsedDayCount);
  if (isAssigned) await assignChapter(device, name, NEED_CHAPTER_ID);
  if (!(await openQuiz(device, name, request))) return;
  const powerUps = { fiftyFifty: 1, secondChance: 1, skip: 1 };
  device.playerStore
    .getState()
    .updatePlayer(getActivePlayer(device).id, (player) => ({ ...player, powerUps }));

  for (const { responseKind, aid, powerUpType } of answers) {
    if (powerUpType) await actions.spendPowerUp(powerUpType);
    await actions.declineSecondChance();
    await actions.advanceQuiz();
    if (aid) await actions.markAidUsed(aid);
    const question = library.getQuestion(getActivePlayer(device).quiz.current.questionId);
    await actions.submitResponse(RESPONSE_GETTERS[responseKind](question));
    device.services.clock.advanceMs(20_000);
  }
  await device.flushSaves();
}

function assertForPlayedDevices(checkDevice) {
  const sessionsArbitrary = fc.array(sessionArbitrary, { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(sessionsArbitrary, async (sessions) => {
    const device = await launchWithPlayers(NAMES);
    for (const session of sessions) await playSession(device, session);
    await checkDevice(device, await exportBackup(device));
  });
  return fc.assert(property, { seed: 7, numRuns: 25, endOnFailure: true });
}

describe('a backup of any played device', () => {
  it('gives the same progress on an empty device', () =>
    assertForPlayedDevices(async (device, text) => {
      const emptyDevice = await launchDevice({ seed: 'empty' });
      await importBackup(emptyDevice, text);
      expect(await loadProgresses(await relaunchDevice(emptyDevice))).toEqual(
        await loadProgresses(device),
      );
    }));

  it('writes nothing when it is imported a second time', () =>
    assertForPlayedDevices(async (_device, text) => {
      const otherDevice = await launchWithPlayers([NAMES[1]], { seed: 'other' });
      await practiceChapter(otherDevice, NAMES[1], NEED_CHAPTER_ID, getNeedResponse);
      await importBackup(otherDevice, text);
      const expectedProgresses = await loadProgresses(otherDevice);
      otherDevice.services.storage.beforeWrite = jest.fn();
      await importBackup(otherDevice, text, 'keepBoth');
      expect(await loadProgresses(otherDevice)).toEqual(expectedProgresses);
      expect(otherDevice.services.storage.beforeWrite).not.toHaveBeenCalled();
    }));

  it('changes nothing on the device that exported it', () =>
    assertForPlayedDevices(async (device, text) => {
      const expectedProgresses = await loadProgresses(device);
      await importBackup(device, text);
      expect(await loadProgresses(device)).toEqual(expectedProgresses);
    }));
});

describe('gathering 26 children from six tablets', () => {
  const TABLET_COUNT = 6;
  const names = createRange(26).map((index) => `Child ${String.fromCodePoint(65 + index)}`);

  // Each child plays on three tablets, under another id on each.
  async function exportTablet(tabletIndex) {
    const tabletNames = names.filter((_name, index) => (index + tabletIndex) % 2 === 0);
    const tablet = await launchWithPlayers(tabletNames, { seed: `tablet ${tabletIndex}` });
    const { clock, getRandom } = tablet.services;
    clock.advanceMs(tabletIndex * 1000);
    for (const name of tabletNames) await assignChapter(tablet, name, NEED_CHAPTER_ID);
    for (const name of [...tabletNames, ...tabletNames, ...tabletNames]) {
      const errorRate = getRandom() < 0.5 ? 0 : getRandom();
      await practiceChapter(tablet, name, NEED_CHAPTER_ID, (question) =>
        getRandom() < errorRate ? getNeedResponse(question) : question.answer,
      );
      clock.advanceDays(getRandom() < 0.2 ? 1 : 0);
    }
    return exportBackup(tablet);
  }

  /** Leaves out the fields that stay those of the first tablet to bring a child. */
  async function mergeBackups(texts) {
    const device = await launchDevice({ seed: 'teacher' });
    for (const text of texts) await importBackup(device, text);
    return (await loadProgresses(await relaunchDevice(device))).map(({ player, histories }) => {
      const { id, aliasIds, createdAt, powerUps, ...mergedFields } = player;
      return { ids: [id, ...aliasIds].sort(), ...mergedFields, histories };
    });
  }

  it('gives the same result in any order', async () => {
    const texts = await Promise.all(createRange(TABLET_COUNT).map(exportTablet));
    const expectedClass = await mergeBackups(texts);
    expect(
      expectedClass.map(({ name, chapterSummaries }) => [
        name,
        chapterSummaries[NEED_CHAPTER_ID].quizCount,
      ]),
    ).toEqual(names.map((name) => [name, 9]));

    const orderArbitrary = fc.shuffledSubarray(createRange(TABLET_COUNT), {
      minLength: TABLET_COUNT,
    });
    const property = fc.asyncProperty(orderArbitrary, async (order) => {
      expect(await mergeBackups(order.map((index) => texts[index]))).toEqual(expectedClass);
    });
    await fc.assert(property, { seed: 7, numRuns: 6, endOnFailure: true });
  });
});
