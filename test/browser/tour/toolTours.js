import { buildPlayerInQuiz, getAllQuestions } from '../../support/progressBuilders.js';
import { getControl, openMenuItem, openPlayer, tapControl, tapDigits } from '../pageDriver.js';
import { getPlayerEntries } from './tourStorage.js';

const CIRCLE_RADIUS = 50;
const CIRCLE_STEP_COUNT = 14;

/** `x` and `y` are the center, in points from the board's top left corner. */
async function drawCircle(page, { x, y }) {
  const board = await getControl(page, 'Drawing area', 'img').boundingBox();
  for (let step = 0; step <= CIRCLE_STEP_COUNT; step += 1) {
    const angle = (2 * Math.PI * step) / CIRCLE_STEP_COUNT;
    await page.mouse.move(
      board.x + x + CIRCLE_RADIUS * Math.cos(angle),
      board.y + y + CIRCLE_RADIUS * Math.sin(angle),
    );
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

async function drawWithEveryTool(page) {
  await getControl(page, 'Drawing area', 'img').tap({ position: { x: 20, y: 20 } });
  for (const [index, name] of ['White chalk', 'Yellow chalk', 'Blue chalk', 'Eraser'].entries()) {
    await tapControl(page, name, 'radio');
    await drawCircle(page, { x: 80 + index * 35, y: 90 + index * 30 });
  }
}

const drawerToolsTour = {
  name: 'drawer-tools',
  getStorageEntries: getPlayerEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openMenuItem(page, 'Calculator');
    await tapDigits(page, 1250);
    await tapControl(page, 'Times');
    await tapDigits(page, 36);
    await tapControl(page, 'Equals');
    await inspectScreen('calculator');
    await tapControl(page, 'Back');
    await openMenuItem(page, 'Blackboard');
    await drawWithEveryTool(page);
    await inspectScreen('blackboard');
  },
};

const quizToolsTour = {
  name: 'quiz-tools',
  getStorageEntries() {
    const question = getAllQuestions().find(({ imageId, choices }) => imageId && choices);
    return getPlayerEntries(buildPlayerInQuiz([question]));
  },
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await tapControl(page, /^Finish your quiz/);
    await tapControl(page, 'Calculator');
    await inspectScreen('quiz-calculator');
    await tapControl(page, 'Minus');
    await tapDigits(page, '9876543210987654');
    await tapControl(page, 'Squared');
    await tapControl(page, 'Add to memory');
    await inspectScreen('quiz-calculator-long');
    await tapControl(page, 'Close');
    await tapControl(page, 'Blackboard');
    await drawWithEveryTool(page);
    await inspectScreen('quiz-blackboard');
  },
};

export const toolTours = [drawerToolsTour, quizToolsTour];
