import {
  createTapFigureQuestion,
  formatAmount,
  formatShortAmount,
  getLetter,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import {
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
  METRIC_CONVERSIONS,
} from '../shared/conversions.js';
import { createExtremeMeasureQuestion } from '../shared/measureComparison.js';
import {
  createMeasure,
  formatMeasure,
  formatShortMeasure,
  formatTotal,
  listConversionDistractors,
} from '../shared/measures.js';

const RANKING_SITUATIONS = [
  {
    opening: 'A park has four trails.',
    superlative: 'longest',
    selectValue: Math.max,
    targetForm: 'large',
    conversion: KILOMETERS_TO_METERS,
    largeCounts: [2, 3, 4],
    step: 50,
  },
  {
    opening: 'Four boxes wait at the post office.',
    superlative: 'heaviest',
    selectValue: Math.max,
    targetForm: 'small',
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [5, 6, 7],
    step: 50,
  },
  {
    opening: 'The gym has four jump ropes.',
    superlative: 'shortest',
    selectValue: Math.min,
    targetForm: 'compound',
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [3],
    step: 5,
  },
  {
    opening: 'Four jugs hold these amounts of water.',
    superlative: 'least',
    selectValue: Math.min,
    targetForm: 'small',
    conversion: LITERS_TO_MILLILITERS,
    largeCounts: [2, 3],
    step: 100,
  },
];

export function createMeasureRankingQuestion(random) {
  return createExtremeMeasureQuestion(random, RANKING_SITUATIONS);
}

/** Returns a distractor whose response is `measure` with its most common wrong `total`. */
function createWrongRow(measure) {
  const [{ response, misconceptionId }] = listConversionDistractors(measure);
  return { response: { ...measure, total: response }, misconceptionId };
}

export function createCorrectRowQuestion(random) {
  const conversion = random.pickInRotation(METRIC_CONVERSIONS);
  const [dividedConversion, ...otherConversions] = random.shuffleItems(
    METRIC_CONVERSIONS.filter((other) => other !== conversion),
  );
  const [correctCount, quotient, ...otherCounts] = random.pickItems([2, 3, 4, 5, 6, 7, 8, 9], 4);
  const correctRow = createMeasure(conversion, correctCount);
  const miscalculatedMeasures = [
    createMeasure(dividedConversion, quotient * dividedConversion.factor),
    ...otherConversions.map((other, index) => createMeasure(other, otherCounts[index])),
  ];
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: correctRow,
    distractors: miscalculatedMeasures.map(createWrongRow),
    wrongOptions: [],
  });
  const [dividedMeasure, ...otherMeasures] = miscalculatedMeasures;
  return createTapFigureQuestion({
    prompt: 'Tap the row that shows two **equal** amounts.',
    figure: drawDataTable({
      headers: ['Row', 'Large unit', 'Small unit'],
      rows: options.map((row, index) => [
        getLetter(index),
        formatShortMeasure(row),
        formatShortAmount(row.total, row.conversion.smallUnit),
      ]),
      tapTarget: 'row',
    }),
    answer,
    distractors,
    clue: 'Cover the last column. Change each amount yourself, and then see which row agrees with you.',
    steps: [
      `${formatMeasure(dividedMeasure)} is far more than ${formatAmount(quotient, dividedConversion.smallUnit)}.`,
      ...otherMeasures.map(
        (measure) => `${formatMeasure(measure)} should be ${formatTotal(measure)}.`,
      ),
      `Only row ${answer} has equal amounts: ${formatMeasure(correctRow)} = ${formatTotal(correctRow)}.`,
    ],
  });
}
