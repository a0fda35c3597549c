import { getMisconceptionResponse } from '../../dev/simulation/responses.js';
import { FULL_CONTENT_PRODUCT_ID } from '../../src/domain/entitlements.js';
import { addPlayers, findPlayer, launchDevice } from './storeDriver.js';

export const NEED_CHAPTER_ID = 'multi-digit-subtraction';
export const NEED_ID = 'smaller-from-larger';

/** Answers as a child with the misconception NEED_ID would. */
export function getNeedResponse(question) {
  return getMisconceptionResponse(question, NEED_ID) ?? question.answer;
}

/** Launches a device with every chapter unlocked and a new player for each of `names`. */
export async function launchWithPlayers(names, options) {
  const device = await launchDevice(options);
  await device.purchaseStore.getState().buyProduct(FULL_CONTENT_PRODUCT_ID);
  await addPlayers(device, names);
  return device;
}

/** Returns the assignment's id. */
export async function assignChapter(device, name, chapterId) {
  const { addAssignment } = device.playerStore.getState();
  addAssignment(findPlayer(device, name).id, { chapterId, misconceptionId: null });
  await device.flushSaves();
  return findPlayer(device, name).assignments.at(-1).id;
}
