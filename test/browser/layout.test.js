import { DEVICES } from './browserSession.js';
import { findLayoutProblems } from './layoutProblems.js';
import { runTour } from './runTour.js';
import { setUpBrowserSession } from './setUpBrowserSession.js';
import { tours } from './tour/index.js';

const session = setUpBrowserSession();

describe('at 320 × 568 with Extra large text', () => {
  it.each(tours)('no screen of the $name tour has a layout problem', async (tour) => {
    expect(await runTour(session, tour, DEVICES.small)).toEqual([]);
  });
});

describe('findLayoutProblems', () => {
  it.each([
    { style: 'width: 30px; overflow: hidden', expected: 'text is clipped or overflows' },
    { style: 'height: 4px; background: white', expected: 'text is clipped or overflows' },
    { style: 'width: 30px; overflow-wrap: break-word', expected: 'word is split across lines' },
    { style: 'text-overflow: ellipsis', expected: 'text can end in an ellipsis' },
  ])('reports text in a box with $style', async ({ style, expected }) => {
    const page = await session.createPage(DEVICES.small);
    await page.setContent(`<div style="${style}">Denominator</div>`);

    expect(await page.evaluate(findLayoutProblems)).toEqual([`${expected}: "Denominator"`]);
  });
});
