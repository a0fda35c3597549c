import { createNumericQuestion, formatShortAmount } from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { getConversionFields } from '../shared/conversionQuestions.js';
import {
  GALLONS_TO_QUARTS,
  PINTS_TO_CUPS,
  QUARTS_TO_PINTS,
  YARDS_TO_FEET,
} from '../shared/conversions.js';
import { createEstimateQuestion } from '../shared/estimateQuestion.js';
import { formatMeasure, pickMeasure } from '../shared/measures.js';

// Each count is a multiple of its factor, so that dividing by mistake gives a whole number.
const TAPE_AMOUNTS = [
  { conversion: YARDS_TO_FEET, largeCounts: [3] },
  { conversion: GALLONS_TO_QUARTS, largeCounts: [4] },
  { conversion: QUARTS_TO_PINTS, largeCounts: [6] },
  { conversion: PINTS_TO_CUPS, largeCounts: [4] },
];

const ESTIMATES = [
  {
    subject: 'the length of a bed',
    answer: '6 feet',
    wrongChoices: ['6 inches', '6 yards', '60 feet'],
    clue: 'A school ruler is 1 foot long. Picture laying rulers along a bed.',
    benchmark: 'A foot is the length of a school ruler, and a yard is 3 rulers.',
    comparison: 'A bed is a little longer than a grown-up is tall. That is about 6 rulers.',
  },
  {
    subject: 'the weight of a baseball',
    answer: '5 ounces',
    wrongChoices: ['5 pounds', '50 ounces', '50 pounds'],
    clue: 'A loaf of bread weighs about 1 pound. Picture it in one hand and a baseball in the other.',
    benchmark: 'A slice of bread weighs about 1 ounce. A whole loaf weighs about 1 pound.',
    comparison: 'A baseball is lighter than a loaf, so it weighs less than 16 ounces.',
  },
  {
    subject: 'the length of a school bus',
    answer: '12 yards',
    wrongChoices: ['12 inches', '4 feet', '120 yards'],
    clue: 'A yard is about one big step. Picture walking from the front of a bus to the back.',
    benchmark: 'A foot is the length of a school ruler. A yard is about one big step.',
    comparison: 'It takes about a dozen big steps to walk the length of a bus.',
  },
];

/** Draws `measure` in large units, above a tape in which only the first one is subdivided. */
function drawSubdividedTape(measure) {
  const { largeCount, conversion, total } = measure;
  const { largeUnit, smallUnit, factor } = conversion;
  const figure = drawTapeDiagram({
    tapes: [
      {
        segments: createEqualSegments(largeCount, {
          value: factor,
          label: formatShortAmount(1, largeUnit),
        }),
      },
      {
        segments: [...createEqualSegments(factor), { value: total - factor, style: 'dashed' }],
        braces: [{ label: `? ${smallUnit.plural}`, side: 'below' }],
      },
    ],
  });
  const altText = `A tape of ${formatMeasure(measure)}. Below it, ${factor} small boxes fit under the first ${largeUnit.singular}.`;
  return { ...figure, altText };
}

export function createSubdividedTapeQuestion(random) {
  const measure = pickMeasure(random, random.pickInRotation(TAPE_AMOUNTS));
  const { largeUnit, smallUnit } = measure.conversion;
  return createNumericQuestion({
    prompt: `Each small box stands for 1 ${smallUnit.singular}. How many ${smallUnit.plural} are in ${formatMeasure(measure)}?`,
    picture: drawSubdividedTape(measure),
    ...getConversionFields(measure),
    clue: `Count the small boxes under the first ${largeUnit.singular}. The same number fits under every ${largeUnit.singular}.`,
  });
}

export function createCustomaryEstimateQuestion(random) {
  return createEstimateQuestion(random.pickInRotation(ESTIMATES));
}
