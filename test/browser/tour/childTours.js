import { getWrongResponse } from '../../../dev/simulation/responses.js';
import { buildPlayerInQuiz, getChapterQuestions } from '../../support/progressBuilders.js';
import {
  enterResponse,
  finishQuiz,
  getControl,
  openChapter,
  openPlayer,
  openTheme,
  passGate,
  tapControl,
} from '../pageDriver.js';
import { getPlayerEntries, getSampleClassEntries } from './tourStorage.js';

const CHAPTER_IDS_BY_KIND = {
  fraction: 'fraction-addition-subtraction',
  numeric: 'rectangle-area',
  choice: 'equivalent-fraction-models',
  tapFigure: 'scaled-bar-graphs',
};

const firstRunTour = {
  name: 'first-run',
  async run(page, inspectScreen) {
    await inspectScreen('picker-empty');
    await tapControl(page, 'Add player');
    await tapControl(page, 'Save');
    await inspectScreen('add-player');
    await getControl(page, 'Name', 'textbox').fill('Sam');
    await tapControl(page, 'Save');
    await openPlayer(page, 'Sam');
    await inspectScreen('home-new');
    await openTheme(page, 'fractions-decimals');
    await inspectScreen('chapter-list');
    await openChapter(page, 'equivalent-fraction-generation');
    await inspectScreen('gate');
    await passGate(page);
    await inspectScreen('store');
    await tapControl(page, /^All chapters: Buy/);
    await inspectScreen('store-purchased');
  },
};

const lessonTour = {
  name: 'lesson',
  getStorageEntries: getPlayerEntries,
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await openTheme(page, 'fractions-decimals');
    await openChapter(page, 'unit-fraction-multiples');
    await inspectScreen('lesson');
    await tapControl(page, 'Show first step');
    await inspectScreen('lesson-example');
    await page.getByTestId('picture').nth(1).click();
    await inspectScreen('picture-enlarged');
    await tapControl(page, 'Close');
    await tapControl(page, 'Summary', 'tab');
    await inspectScreen('summary');
    await tapControl(page, 'Practice');
    await tapControl(page, 'Leave quiz');
    await inspectScreen('quiz-leave');
    await tapControl(page, 'Keep playing');
    await finishQuiz(page);
    await inspectScreen('results');
    await tapControl(page, 'See my answers');
    await tapControl(page, /^1\. /);
    await inspectScreen('answers');
  },
};

function createQuestionKindTour([kind, chapterId]) {
  const findQuestion = () =>
    getChapterQuestions(chapterId).find(
      (question) => question.kind === kind && question.misconceptionResponses.length > 0,
    );
  const powerUps = { fiftyFifty: 2, secondChance: 1, skip: 3 };
  return {
    name: `quiz-${kind}`,
    getStorageEntries: () => getPlayerEntries(buildPlayerInQuiz([findQuestion()], { powerUps })),
    async run(page, inspectScreen) {
      await openPlayer(page, 'Sam');
      await tapControl(page, /^Finish your quiz/);
      await tapControl(page, 'Check');
      await inspectScreen(`quiz-${kind}-empty`);
      await enterResponse(page, (question) => question.misconceptionResponses[0].response);
      await inspectScreen(`quiz-${kind}`);
      await tapControl(page, 'Clue');
      await inspectScreen(`quiz-${kind}-clue`);
      await tapControl(page, 'Check');
      await inspectScreen(`quiz-${kind}-second-chance`);
      await tapControl(page, 'Show me how');
      await inspectScreen(`quiz-${kind}-explanation`);
    },
  };
}

const lowScoreTour = {
  name: 'low-score',
  getStorageEntries: () => getPlayerEntries(buildPlayerInQuiz(getChapterQuestions('place-value'))),
  async run(page, inspectScreen) {
    await openPlayer(page, 'Sam');
    await tapControl(page, /^Finish your quiz/);
    await enterResponse(page);
    await tapControl(page, 'Check');
    await inspectScreen('quiz-correct');
    await tapControl(page, 'Next');
    await finishQuiz(page, getWrongResponse);
    await inspectScreen('results-low');
  },
};

const diagnosticTour = {
  name: 'diagnostic',
  getStorageEntries: getSampleClassEntries,
  async run(page, inspectScreen) {
    await inspectScreen('picker');
    await openPlayer(page, 'Sam');
    await inspectScreen('home');
    await openTheme(page, 'measurement-data');
    await tapControl(page, 'Check-up');
    await inspectScreen('check-up');
    await finishQuiz(page);
    await inspectScreen('check-up-results');
  },
};

export const childTours = [
  firstRunTour,
  lessonTour,
  ...Object.entries(CHAPTER_IDS_BY_KIND).map(createQuestionKindTour),
  lowScoreTour,
  diagnosticTour,
];
