import {
  createNumericQuestion,
  createRange,
  createTapFigureQuestion,
  formatNumber,
  formatText,
  getOptionLetter,
  mapResponse,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyPlaceValueOffByOne,
  applyRoundingTruncation,
} from '../../../misconceptions/rules/placeValue.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { explainRounding, formatNearestPlace, getRounding } from './rounding.js';

// `tenthCount` is the digit after the rounding place. These keep the dot outside every region.
const DOT_POSITIONS = [
  { intervalIndex: 0, tenthCount: 6 },
  { intervalIndex: 2, tenthCount: 6 },
  { intervalIndex: 0, tenthCount: 3 },
  { intervalIndex: 1, tenthCount: 6 },
  { intervalIndex: 2, tenthCount: 3 },
];

export function createNearestMultipleQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const { intervalIndex, tenthCount } = random.pickInRotation(DOT_POSITIONS);
  const min = random.drawInteger(12, 95) * placeValue;
  const multiples = createRange(4).map((index) => min + index * placeValue);
  const tenth = placeValue / 10;
  const value = multiples[intervalIndex] + tenthCount * tenth + random.drawInteger(1, tenth - 1);
  const { rounded } = getRounding(value, placeValue);
  const truncation = applyRoundingTruncation(value, placeValue);
  const getPointLetter = (multiple) => getOptionLetter(multiples, multiple);
  const figure = drawNumberLine({
    min,
    max: multiples.at(-1),
    intervalCount: 3,
    points: [{ value, label: formatNumber(value) }],
    candidateValues: multiples,
  });
  const pointDescriptions = multiples.map(
    (multiple) => formatText`Point ${getPointLetter(multiple)} is at ${multiple}.`,
  );
  return createTapFigureQuestion({
    prompt: formatText`Round ${value} to the **${formatNearestPlace(placeValue)}**. Tap the letter above your answer.`,
    // The default alt text says which tick is closer to the dot.
    figure: {
      ...figure,
      altText: formatText`A number line with a dot at ${value}. ${pointDescriptions.join(' ')}`,
    },
    answer: getPointLetter(rounded),
    distractors: [rounded > value && mapResponse(truncation, getPointLetter)],
    clue: formatText`Look at the two points on either side of ${value}. Which is the shorter trip?`,
    steps: [...explainRounding(value, placeValue), `That is Point ${getPointLetter(rounded)}.`],
  });
}

export function createMidpointQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000, 10_000, 100_000]);
  const multipleCount =
    placeValue === 100_000 ? random.drawInteger(2, 8) : random.drawInteger(12, 88);
  const { lower, midpoint, upper } = getRounding(multipleCount * placeValue, placeValue);
  const shiftedHalf = applyPlaceValueOffByOne(placeValue / 2);
  return createNumericQuestion({
    prompt: formatText`What number is exactly halfway between ${lower} and ${upper}?`,
    picture: drawNumberLine({
      min: lower,
      max: upper,
      intervalCount: 10,
      labeledTicks: [lower, { value: midpoint, label: '?' }, upper],
      points: [{ value: midpoint }],
    }),
    answer: midpoint,
    distractors: [
      mapResponse(shiftedHalf, (response) => lower + response),
      applyIntermediateResultAsAnswer(placeValue / 2),
    ],
    clue: formatText`How far is it from ${lower} to ${upper}? Go half of that distance.`,
    steps: [
      formatText`The two numbers are ${placeValue} apart. Half of that is ${placeValue / 2}.`,
      formatText`${lower} + ${placeValue / 2} = ${midpoint}.`,
    ],
  });
}
