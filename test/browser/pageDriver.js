// Drives the web export in Chromium, as a user would.
import { REPEAT_TAP_INTERVAL_MS } from '../../src/components/common/tapGuard.js';
import { getAnswerControls } from '../support/answerControls.js';
import { createPrefixPattern } from '../support/patterns.js';
import { library } from '../support/progressBuilders.js';

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

/** Waits first, so that the app does not take the tap for the second half of a double tap. */
export async function tapControl(page, name, role) {
  await page.waitForTimeout(REPEAT_TAP_INTERVAL_MS);
  await getControl(page, name, role).click();
}

async function tapControls(page, [first, ...others]) {
  await tapControl(page, first.name, first.role);
  for (const { name, role } of others) await getControl(page, name, role).click();
}

export function tapDigits(page, digits) {
  return tapControls(
    page,
    [...String(digits)].map((name) => ({ name })),
  );
}

export async function enterGateAnswer(page) {
  const factors = (await page.getByTestId('gate-question').innerText()).split(' × ');
  await tapDigits(page, factors[0] * factors[1]);
}

export async function passGate(page) {
  await enterGateAnswer(page);
  await tapControl(page, 'Enter');
}

export async function addPlayer(page, name) {
  await tapControl(page, 'Add player');
  await getControl(page, 'Name', 'textbox').fill(name);
  await tapControl(page, 'Save');
}

export function openPlayer(page, name) {
  return tapControl(page, createPrefixPattern(`${name}, `));
}

export async function openMenuItem(page, name) {
  await tapControl(page, 'Menu');
  await tapControl(page, name);
}

export async function openAdultScreen(page, name) {
  await openMenuItem(page, name);
  await passGate(page);
}

export function openTheme(page, themeId) {
  return tapControl(page, createPrefixPattern(`${library.getTheme(themeId).title}, `));
}

/** Goes from a chapter list to a lesson. */
export function openChapter(page, chapterId) {
  return tapControl(page, createPrefixPattern(`${library.getChapter(chapterId).title}, `));
}

export async function getShownQuestion(page) {
  const testId = await page.getByTestId(/^question:/).getAttribute('data-testid');
  return library.getQuestion(testId.split(':')[1]);
}

/** @param {(question: object) => string} [getResponse] */
export async function enterResponse(page, getResponse = (question) => question.answer) {
  const question = await getShownQuestion(page);
  await tapControls(page, getAnswerControls(question, getResponse(question)));
}

export async function finishQuiz(page, getResponse) {
  do {
    await enterResponse(page, getResponse);
    await tapControl(page, 'Check');
    await tapControl(page, 'Next');
  } while (await page.getByTestId(/^question:/).isVisible());
}
