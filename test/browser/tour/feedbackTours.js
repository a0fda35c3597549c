import { buildItem, buildQueueEntry } from '../../support/feedbackBuilders.js';
import { buildPlayerInQuiz, findQuestionOfKind } from '../../support/progressBuilders.js';
import {
  enterResponse,
  getControl,
  openAdultScreen,
  openPlayer,
  passGate,
  tapControl,
} from '../pageDriver.js';
import { getPlayerEntries } from './tourStorage.js';

async function sendMessage(page, message) {
  await getControl(page, 'Message', 'textbox').fill(message);
  await tapControl(page, 'Send');
}

const feedbackTour = {
  name: 'feedback',
  getStorageEntries() {
    const failedItem = buildItem({ status: 'failed', failureReason: 'unreachable' });
    return [...getPlayerEntries(), buildQueueEntry([failedItem])];
  },
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openAdultScreen(page, 'Feedback');
    await inspectScreen('feedback');
    await sendMessage(page, 'My class would love a chapter on Roman numerals.');
    await getControl(page, 'Delete').scrollIntoViewIfNeeded();
    await inspectScreen('feedback-history');
  },
};

const reportProblemTour = {
  name: 'report-problem',
  getStorageEntries: () => getPlayerEntries(buildPlayerInQuiz([findQuestionOfKind('fraction')])),
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await tapControl(page, /^Finish your quiz/);
    await enterResponse(page);
    await tapControl(page, 'Check');
    await tapControl(page, 'Report a problem');
    await passGate(page);
    await inspectScreen('report-problem');
    await sendMessage(page, 'Typo');
    await inspectScreen('report-problem-invalid');
  },
};

export const feedbackTours = [feedbackTour, reportProblemTour];
