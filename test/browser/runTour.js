import { findLayoutProblems } from './layoutProblems.js';
import { getControl } from './pageDriver.js';

// Covers the drawer's transition and the decoding of pictures.
const SETTLE_MS = 400;

/**
 * Runs a tour on a device, and returns its layout problems and uncaught errors.
 * @param {(page, screenName: string) => Promise} [onScreen]
 */
export async function runTour(session, tour, device, onScreen) {
  const page = await session.openPage(device, tour.getStorageEntries?.());
  const problems = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  async function inspectScreen(screenName) {
    await page.waitForTimeout(SETTLE_MS);
    const layoutProblems = await page.evaluate(findLayoutProblems);
    problems.push(...layoutProblems.map((problem) => `${screenName}: ${problem}`));
    if (await getControl(page, 'Back to the start').isVisible())
      problems.push(`${screenName}: crashed`);
    await onScreen?.(page, screenName);
  }

  try {
    await getControl(page, 'Add player').waitFor();
    await tour.run(page, inspectScreen);
  } finally {
    await page.close();
  }
  return problems;
}
