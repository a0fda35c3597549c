import { buffer as readBuffer } from 'node:stream/consumers';
import { createRange, sortBy } from '../../src/domain/collections.js';
import { MAX_PLAYER_COUNT } from '../../src/domain/players.js';
import { generateBackupChunks, MAX_BACKUP_MEGABYTES } from '../../src/storage/backupFormat.js';
import {
  buildPlayer,
  createContext,
  getChapterQuestions,
  library,
} from '../support/progressBuilders.js';

const ATTEMPTS_PER_QUESTION = 3;
const QUIZZES_PER_CHAPTER = 17;
const { createId, now } = createContext();

/** A wrong answer with a clue and the calculator, which a backup can shorten the least. */
function buildLongAttempt(question) {
  const entries = sortBy(question.misconceptionResponses, (entry) => entry.misconceptionId.length);
  const { response = question.answer, misconceptionId = null } = entries.at(-1) ?? {};
  return {
    id: createId(),
    questionId: question.id,
    quizId: createId(),
    quizMode: 'practice',
    answeredAt: now.toISOString(),
    sequenceNumber: now.getTime(),
    correct: false,
    clued: true,
    powerUpUsed: 'none',
    calculatorUsed: true,
    response,
    misconceptionId,
  };
}

function buildFullHistory(chapterId) {
  return {
    attempts: createRange(ATTEMPTS_PER_QUESTION).flatMap(() =>
      getChapterQuestions(chapterId).map(buildLongAttempt),
    ),
    quizRecords: createRange(QUIZZES_PER_CHAPTER).map(() => ({
      id: createId(),
      mode: 'practice',
      finishedAt: now.toISOString(),
      sequenceNumber: now.getTime(),
      score: 0,
      questionCount: 10,
    })),
  };
}

it('fits 50 players with three attempts at every question in one backup', async () => {
  const histories = Object.fromEntries(
    library.chapters.map(({ id }) => [id, buildFullHistory(id)]),
  );
  const file = await readBuffer(generateBackupChunks([{ player: buildPlayer(), histories }], now));
  expect((file.length * MAX_PLAYER_COUNT) / 2 ** 20).toBeLessThan(MAX_BACKUP_MEGABYTES);
});
