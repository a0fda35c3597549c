import {
  BLANK,
  createNumericQuestion,
  createTapFigureQuestion,
  getOptionLetter,
  mapResponses,
} from '../../../authoring/index.js';
import { drawDecimalGrid, drawDecimalGridPanels } from '../../../figures/decimalGrid.js';
import {
  applyEquivalenceAdditive,
  applyEquivalenceOneTermScaled,
} from '../../../misconceptions/rules/fractions.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawAddends, drawSumGrid, explainRenaming } from './addends.js';

function listRenamingDistractors(tenthCount) {
  return [applyEquivalenceOneTermScaled, applyEquivalenceAdditive].map((applyRule) =>
    applyRule({ numerator: tenthCount, denominator: 10 }, { denominator: 100 }),
  );
}

function drawEqualGrids(tenthCount) {
  return drawDecimalGrid({
    grids: [
      { partCount: 10, shadedCount: tenthCount, label: `${tenthCount}/10` },
      { partCount: 100, shadedCount: tenthCount * 10, label: `${tenthCount * 10}/100` },
    ],
  });
}

export function createEqualGridQuestion(random) {
  const tenthCount = random.pickInRotation([3, 7, 4, 6]);
  const answerCount = tenthCount * 10;
  const distractors = listRenamingDistractors(tenthCount);
  const wrongCounts = random.shuffleItems([
    100 - answerCount,
    ...distractors.map(({ response }) => response),
  ]);
  const shadedCounts = wrongCounts.toSpliced(random.pickInRotation([1, 3, 0, 2]), 0, answerCount);
  const getRegionId = (shadedCount) => getOptionLetter(shadedCounts, shadedCount);
  return createTapFigureQuestion({
    prompt: `Each grid is one whole. Tap the grid that has **${tenthCount}/10** shaded.`,
    figure: drawDecimalGridPanels({
      grids: shadedCounts.map((shadedCount) => ({ partCount: 100, shadedCount })),
    }),
    answer: getRegionId(answerCount),
    distractors: mapResponses(distractors, getRegionId),
    clue: 'A grid has 10 equal columns. What fraction of the whole is one full column?',
    steps: [
      `One full column is 1/10, so ${tenthCount}/10 is ${tenthCount} full columns.`,
      `That is ${answerCount} small squares: ${tenthCount}/10 = ${answerCount}/100.`,
      `Grid ${getRegionId(answerCount)} has that much shaded.`,
    ],
  });
}

export function createTenthsToHundredthsQuestion(random) {
  const tenthCount = random.pickInRotation([2, 9, 5]);
  return createNumericQuestion({
    prompt: `Rename the tenths as hundredths. What number goes in the box?\n${tenthCount}/10 = ${BLANK}/100`,
    answer: tenthCount * 10,
    distractors: listRenamingDistractors(tenthCount),
    clue: `Picture ${tenthCount} full columns on a hundredths grid. How many small squares are in each column?`,
    steps: [
      `Each tenth splits into 10 hundredths, and ${tenthCount} × 10 = ${tenthCount * 10}.`,
      `So ${tenthCount}/10 = ${tenthCount * 10}/100.`,
    ],
    explanationPicture: drawEqualGrids(tenthCount),
  });
}

export function createHundredthsToTenthsQuestion(random) {
  const tenthCount = random.pickInRotation([8, 4, 6]);
  const numerator = tenthCount * 10;
  return createNumericQuestion({
    prompt: `Rename the hundredths as tenths. What number goes in the box?\n${numerator}/100 = ${BLANK}/10`,
    answer: tenthCount,
    distractors: [
      applyEquivalenceOneTermScaled({ numerator, denominator: 100 }, { denominator: 10 }),
    ],
    clue: `Picture ${numerator} small squares on a hundredths grid. How many columns do they fill?`,
    steps: [
      `Every 10 hundredths make 1 tenth, and ${numerator} ÷ 10 = ${tenthCount}.`,
      `So ${numerator}/100 = ${tenthCount}/10.`,
    ],
    explanationPicture: drawEqualGrids(tenthCount),
  });
}

export function createMissingAddendQuestion(random) {
  const addends = drawAddends(random, random.drawInteger(4, 29));
  const { tenthCount, hundredthCount, tenths, total, sum } = addends;
  return createNumericQuestion({
    prompt: `What number goes in the box?\n${tenths} + ${BLANK}/100 = ${sum}`,
    answer: hundredthCount,
    distractors: [
      { response: total - tenthCount, misconceptionId: 'tenths-not-converted' },
      applyIntermediateResultAsAnswer(tenthCount * 10),
    ],
    clue: `How many hundredths do you already have in ${tenths}?`,
    steps: [
      explainRenaming(addends),
      `You have ${tenthCount * 10} hundredths and need ${total}.`,
      `${total} − ${tenthCount * 10} = ${hundredthCount}, so ${hundredthCount} goes in the box.`,
    ],
    explanationPicture: drawSumGrid(addends),
  });
}
