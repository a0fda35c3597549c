import { openAdultScreen, openPlayer, tapControl } from '../pageDriver.js';
import { getSampleClassEntries } from './tourStorage.js';

const documentTour = {
  name: 'documents',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Progress');
    await tapControl(page, 'Progress report');
    await inspectScreen('report');
    await page.getByText('NEEDS', { exact: true }).scrollIntoViewIfNeeded();
    await inspectScreen('report-preview');
    await tapControl(page, 'Whole class', 'radio');
    await inspectScreen('report-class');
    await tapControl(page, 'Back');
    await tapControl(page, 'Needs', 'tab');
    await tapControl(page, 'Worksheet');
    await inspectScreen('worksheet');
    await tapControl(page, 'Answer key', 'tab');
    await page.getByText('QUESTION 2', { exact: true }).scrollIntoViewIfNeeded();
    await inspectScreen('worksheet-answer-key');
  },
};

export const documentTours = [documentTour];
