import { openAdultScreen, openPlayer, tapControl } from '../pageDriver.js';
import { getSampleClassEntries } from './tourStorage.js';

const documentTour = {
  name: 'documents',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspect) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Progress');
    await tapControl(page, 'Progress report');
    await inspect('report');
    await page.getByText('NEEDS', { exact: true }).scrollIntoViewIfNeeded();
    await inspect('report-preview');
    await tapControl(page, 'Whole class', 'radio');
    await inspect('report-class');
    await tapControl(page, 'Back');
    await tapControl(page, 'Needs', 'tab');
    await tapControl(page, 'Worksheet');
    await inspect('worksheet');
    await tapControl(page, 'Answer key', 'tab');
    await page.getByText('QUESTION 2', { exact: true }).scrollIntoViewIfNeeded();
    await inspect('worksheet-answer-key');
  },
};

export const documentTours = [documentTour];
