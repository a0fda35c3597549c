import { DEVICES } from './browserSession.js';
import {
  addPlayer,
  enterResponse,
  finishQuiz,
  getControl,
  openChapter,
  openPlayer,
  openTheme,
  tapControl,
} from './pageDriver.js';
import { setUpBrowserSession } from './setUpBrowserSession.js';

const session = setUpBrowserSession();

async function openFirstQuiz() {
  const page = await session.openPage(DEVICES.phone);
  await addPlayer(page, 'Sam');
  await openPlayer(page, 'Sam');
  await openTheme(page, 'fractions-decimals');
  await openChapter(page, 'unit-fraction-multiples');
  await tapControl(page, 'Practice');
  return page;
}

it('keeps the stars of a perfect quiz after a reload', async () => {
  const page = await openFirstQuiz();
  await finishQuiz(page);

  await page.reload();
  await openPlayer(page, 'Sam');

  expect(await page.getByLabel(/^\d+ stars?$/).getAttribute('aria-label')).toBe('3 stars');
});

it('stays on the feedback after a triple tap on Check', async () => {
  const page = await openFirstQuiz();
  await enterResponse(page);

  await getControl(page, 'Check').click({ clickCount: 3 });

  expect(await page.getByTestId('verdict').isVisible()).toBe(true);
});
