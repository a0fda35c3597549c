import { refreshChapterSummaries } from '../../src/domain/chapterSummary.js';
import { sumBy } from '../../src/domain/collections.js';
import { library } from '../support/progressBuilders.js';
import {
  assignChapter,
  getNeedResponse,
  launchWithPlayers,
  NEED_CHAPTER_ID,
} from '../support/sampleDevices.js';
import {
  answerQuestion,
  finishQuiz,
  getActivePlayer,
  getDialogTitles,
  loadProgresses,
  openQuiz,
  practiceChapter,
  relaunchDevice,
} from '../support/storeDriver.js';
import { copyDevice, failEachWrite, stopAtEachWrite } from './faultInjection.js';
import { refreshNeeds } from '../../src/domain/needs.js';
import { rejectAccess } from '../support/storageFaults.js';

const CHAPTER_IDS = ['place-value', 'multi-digit-addition', NEED_CHAPTER_ID];
const OTHER_REQUEST = { mode: 'practice', chapterId: 'multiplicative-comparison' };

async function loadProgress(device) {
  const [progress] = await loadProgresses(device);
  return progress;
}

async function loadAttemptIds(device) {
  const { histories } = await loadProgress(device);
  return Object.values(histories).flatMap(({ attempts }) => attempts.map(({ id }) => id));
}

async function loadTotals(device) {
  const { player, histories } = await loadProgress(device);
  const quizRecords = Object.values(histories).flatMap((history) => history.quizRecords);
  return {
    attemptCount: (await loadAttemptIds(device)).length,
    quizRecordCount: quizRecords.length,
    score: sumBy(quizRecords, (record) => record.score),
    powerUpCount: sumBy(Object.values(player.powerUps)),
    assignmentScoreCount: player.assignments[0].quizScores.length,
  };
}

describe.each([
  {
    quizKind: 'practice',
    request: { mode: 'practice', chapterId: 'place-value' },
    chapterCount: 1,
  },
  { quizKind: 'review', request: { mode: 'review' }, chapterCount: 3 },
])('a $quizKind quiz', ({ request, chapterCount }) => {
  const confirmedIdsByDevice = new Map();
  let initialDevice;
  let finishedDevice;

  async function playQuiz(device) {
    confirmedIdsByDevice.set(device, await loadAttemptIds(device));
    await openQuiz(device, 'Sam', request);
    while (getActivePlayer(device).quiz.finishedAt === null) {
      await answerQuestion(device);
      confirmedIdsByDevice.get(device).push(getActivePlayer(device).quiz.attempts.at(-1).id);
    }
  }

  beforeAll(async () => {
    initialDevice = await launchWithPlayers(['Sam']);
    for (const chapterId of CHAPTER_IDS) await practiceChapter(initialDevice, 'Sam', chapterId);
    await assignChapter(initialDevice, 'Sam', 'place-value');
    initialDevice.services.clock.advanceDays(2);
    finishedDevice = await copyDevice(initialDevice);
    await playQuiz(finishedDevice);
  });

  it(`adds a quiz record to ${chapterCount} of the chapters`, async () => {
    const { quizRecordCount } = await loadTotals(finishedDevice);
    expect(quizRecordCount).toBe(CHAPTER_IDS.length + chapterCount);
  });

  describe('stopped at each write', () => {
    it('loses no confirmed answer, even when another quiz replaces it', async () => {
      for (const { stoppedDevice, device } of await stopAtEachWrite(initialDevice, playQuiz)) {
        const recoveredIds = await loadAttemptIds(device);
        await openQuiz(device, 'Sam', OTHER_REQUEST);
        await device.flushSaves();
        expect(recoveredIds).toEqual(
          expect.arrayContaining(confirmedIdsByDevice.get(stoppedDevice)),
        );
        expect(await loadAttemptIds(await relaunchDevice(device))).toEqual(recoveredIds);
      }
    });

    it('counts nothing twice when it is resumed', async () => {
      const { id: quizId } = getActivePlayer(finishedDevice).quiz;
      for (const { device } of await stopAtEachWrite(initialDevice, playQuiz)) {
        const { quiz } = (await loadProgress(device)).player;
        if (quiz.id !== quizId || quiz.finishedAt === null) await playQuiz(device);
        expect(await loadTotals(device)).toEqual(await loadTotals(finishedDevice));
      }
    });

    it('relaunches with summaries that agree with the attempts', async () => {
      for (const { device } of await stopAtEachWrite(initialDevice, playQuiz)) {
        const { player, histories } = await loadProgress(device);
        expect(player).toEqual(
          refreshChapterSummaries({ ...player, chapterSummaries: {} }, histories, library),
        );
        expect(getDialogTitles(device)).toEqual([]);
      }
    });
  });

  it('reports and retries each failed write', async () => {
    for (const { device, wasBannerShown } of await failEachWrite(initialDevice, playQuiz)) {
      expect(wasBannerShown).toBe(true);
      expect(device.services.storage.values).toEqual(finishedDevice.services.storage.values);
    }
  });

  it('saves a whole quiz that was played while every write failed', async () => {
    const device = await copyDevice(initialDevice);
    device.services.storage.beforeWrite = rejectAccess;
    await playQuiz(device);
    device.services.storage.beforeWrite = () => {};
    await device.flushSaves();
    expect(device.services.storage.values).toEqual(finishedDevice.services.storage.values);
  });
});

it('detects a need by the next quiz, whichever write the app was stopped at', async () => {
  async function revealNeed(device) {
    await openQuiz(device, 'Sam', { mode: 'practice', chapterId: NEED_CHAPTER_ID });
    await finishQuiz(device, getNeedResponse);
  }
  const results = await stopAtEachWrite(await launchWithPlayers(['Sam']), revealNeed);
  for (const { device } of results) {
    await openQuiz(device, 'Sam', OTHER_REQUEST);
    await device.flushSaves();
    const { player, histories } = await loadProgress(device);
    expect(player).toEqual(refreshNeeds({ ...player, needs: [] }, histories, library));
  }
  expect(getActivePlayer(results.at(-1).device).needs).toHaveLength(1);
});
