import { openAdultScreen, openPlayer, passGate, tapControl } from '../pageDriver.js';
import { getPlayerEntries, getSampleClassEntries } from './tourStorage.js';

const progressTour = {
  name: 'progress',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Aaliyah');
    await openAdultScreen(page, 'Progress');
    await inspectScreen('progress-overview');
    await tapControl(page, 'Needs', 'tab');
    await inspectScreen('progress-needs');
    await tapControl(page, 'Assign');
    await tapControl(page, 'Chapters', 'tab');
    await inspectScreen('progress-chapters');
    await tapControl(page, 'Overview', 'tab');
    await page.getByText('Needs practice').scrollIntoViewIfNeeded();
    await inspectScreen('progress-assignments');
    await tapControl(page, 'Latest quiz');
    await inspectScreen('latest-quiz');
    await tapControl(page, 'Back');
    await tapControl(page, 'Edit player');
    await inspectScreen('edit-player');
    await tapControl(page, 'Delete player');
    await inspectScreen('delete-player');
  },
};

const settingsTour = {
  name: 'settings',
  getStorageEntries: getPlayerEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await tapControl(page, 'Menu');
    await inspectScreen('drawer');
    await tapControl(page, 'Settings');
    await passGate(page);
    await inspectScreen('settings');
    await tapControl(page, 'Privacy');
    await inspectScreen('privacy');
  },
};

export const adultTours = [progressTour, settingsTour];
