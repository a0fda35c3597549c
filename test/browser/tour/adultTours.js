import { openAdultScreen, openPlayer, passGate, tapControl } from '../pageDriver.js';
import { getPlayerEntries, getSampleClassEntries } from './tourStorage.js';

const progressTour = {
  name: 'progress',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspect) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Progress');
    await inspect('progress-overview');
    await tapControl(page, 'Needs', 'tab');
    await inspect('progress-needs');
    await tapControl(page, 'Assign');
    await tapControl(page, 'Chapters', 'tab');
    await inspect('progress-chapters');
    await tapControl(page, 'Overview', 'tab');
    await page.getByText('Needs practice').scrollIntoViewIfNeeded();
    await inspect('progress-assignments');
    await tapControl(page, 'Latest quiz');
    await inspect('latest-quiz');
    await tapControl(page, 'Back');
    await tapControl(page, 'Edit player');
    await inspect('edit-player');
    await tapControl(page, 'Delete player');
    await inspect('delete-player');
  },
};

const settingsTour = {
  name: 'settings',
  getStorageEntries: getPlayerEntries,
  async run(page, inspect) {
    await openPlayer(page, 'Sam');
    await tapControl(page, 'Menu');
    await inspect('drawer');
    await tapControl(page, 'Settings');
    await passGate(page);
    await inspect('settings');
    await tapControl(page, 'Privacy');
    await inspect('privacy');
  },
};

export const adultTours = [progressTour, settingsTour];
