// Drives the real stores in Node. A device is `{ services, ...stores }` on fake services.
import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { createStores } from '../../src/stores/createStores.js';
import { selectActivePlayer } from '../../src/stores/playerStore.js';
import { createDatabase } from '../../src/storage/database.js';
import { loadAllHistories } from '../../src/storage/historyRepository.js';
import { library } from './progressBuilders.js';

/** @param {{ seed?: string, storageEntries?: Iterable, date?: Date }} [options] */
export async function launchDevice({ date, ...serviceOptions } = {}) {
  const services = createFakeServices(serviceOptions);
  services.clock.date = date ?? services.clock.date;
  const stores = createStores(services, library);
  await stores.launchStore.getState().loadState();
  await stores.flushSaves();
  return { services, ...stores };
}

/** Launches on a copy of what `device` has stored so far. */
export function relaunchDevice({ services }) {
  const { createId, storage, clock } = services;
  return launchDevice({ seed: createId(), storageEntries: storage.values, date: clock.date });
}

export function getPlayers(device) {
  return device.playerStore.getState().players;
}

export function getPlayerNames(device) {
  return getPlayers(device).map((player) => player.name);
}

export function findPlayer(device, name) {
  return getPlayers(device).find((player) => player.name === name);
}

export function getActivePlayer(device) {
  return selectActivePlayer(device.playerStore.getState());
}

export function getDialogTitles(device) {
  return device.dialogStore.getState().dialogs.map((dialog) => dialog.title);
}

export function addPlayers(device, names) {
  return device.playerStore.getState().addPlayers(names.map((name) => ({ name, avatarId: 'fox' })));
}

export function openQuiz(device, name, request) {
  device.playerStore.getState().activatePlayer(findPlayer(device, name).id);
  return device.quizStore.getState().openQuiz(request);
}

/** Answers the open quiz's question, declining any second chance, and goes on to the next. */
export async function answerQuestion(device, getResponse = (question) => question.answer) {
  const { submitResponse, declineSecondChance, advanceQuiz } = device.quizStore.getState();
  const question = library.getQuestion(getActivePlayer(device).quiz.current.questionId);
  device.services.clock.advanceMs(20_000);
  await submitResponse(getResponse(question));
  await declineSecondChance();
  await advanceQuiz();
  await device.flushSaves();
}

export async function finishQuiz(device, getResponse) {
  while (getActivePlayer(device).quiz.finishedAt === null) {
    await answerQuestion(device, getResponse);
  }
}

export async function practiceChapter(device, name, chapterId, getResponse) {
  await openQuiz(device, name, { mode: 'practice', chapterId });
  await finishQuiz(device, getResponse);
}

/** Returns each player on screen with the histories in storage, as `{ player, histories }`. */
export function loadProgresses(device) {
  const listeners = { onDamage() {}, onSaveStatusChange() {} };
  const database = createDatabase(device.services.storage, listeners);
  const loads = getPlayers(device).map(async (player) => ({
    player,
    histories: await loadAllHistories(database, player),
  }));
  return Promise.all(loads);
}

/** Returns the text of the exported file. */
export async function exportBackup(device, players = getPlayers(device)) {
  await device.backupStore.getState().exportPlayers(players);
  return device.services.files.sharedFiles.at(-1).text;
}

/** Returns the steps of the preview. */
export async function previewBackup(device, text) {
  device.services.filePicker.selectFile(text);
  await device.backupStore.getState().pickBackup();
  return device.backupStore.getState().preview.steps;
}

/** Gives `choice` for every name conflict. Returns the import's outcome. */
export async function importBackup(device, text, choice = 'sameChild') {
  const { resolveNameConflicts, confirmImport } = device.backupStore.getState();
  const conflicts = (await previewBackup(device, text)).filter((step) => step.action === 'ask');
  resolveNameConflicts(
    conflicts.map((step) => step.progress.player.id),
    choice,
  );
  await confirmImport();
  return device.backupStore.getState().outcome;
}
