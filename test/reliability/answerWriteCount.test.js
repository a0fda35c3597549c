import { getMisconceptionResponse } from '../../dev/simulation/responses.js';
import { createStorageEntries } from '../../dev/simulation/storageEntries.js';
import { buildPlayerInQuiz, getChapterQuestions } from '../support/progressBuilders.js';
import { launchDevice, openQuiz } from '../support/storeDriver.js';

it('writes the player once for an answer that changes no need', async () => {
  const getResponse = (question) => getMisconceptionResponse(question, 'digit-face-value');
  const question = getChapterQuestions('place-value').find(getResponse);
  const player = buildPlayerInQuiz([question]);
  const device = await launchDevice({
    storageEntries: createStorageEntries([{ player, histories: {} }]),
  });
  await openQuiz(device, 'Sam', { mode: 'practice', chapterId: 'place-value' });
  await device.flushSaves();
  const writtenKeys = [];
  device.services.storage.beforeWrite = (key) => writtenKeys.push(key);

  await device.quizStore.getState().submitResponse(getResponse(question));
  await device.flushSaves();

  expect(writtenKeys).toEqual(['player/sam', 'player/sam/chapter/place-value']);
});
