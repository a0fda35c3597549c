import {
  createTapFigureQuestion,
  formatList,
  formatOrdinalWords,
  formatText,
  getOptionLetter,
  getPlaceName,
  mapResponse,
  sortBy,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import { drawClosePair, explainComparison, formatTrueInequality } from './numberPairs.js';

// Offsets count from the start of the line. Points are at least 2,000 apart, so regions do not overlap.
const LINE_POSITIONS = [
  { offset: 600, columnShift: 1, otherOffsets: [3600, 8600] },
  { offset: 6800, columnShift: -1, otherOffsets: [3800, 8800] },
  { offset: 3500, columnShift: -1, otherOffsets: [5500, 8500] },
  { offset: 8300, columnShift: -1, otherOffsets: [3300, 6300] },
];

export function createDecidingColumnQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000, 10_000]);
  const pair = drawClosePair(random, { digitCount: placeValue >= 1000 ? 6 : 5, placeValue });
  const values = random.shuffleItems([pair.lesser, pair.greater]);
  const tiedPlaces = splitIntoPlaces(pair.lesser).filter((place) => place.placeValue > placeValue);
  return createTapFigureQuestion({
    prompt: 'Tap the column that decides which number is greater.',
    figure: drawPlaceValueChart({ values, isTappable: true }),
    answer: placeValue,
    clue: `Both numbers start with ${tiedPlaces[0].digit}, so that place is a tie. Move right, one place at a time.`,
    steps: [
      `The digits match in the ${formatList(tiedPlaces.map((place) => getPlaceName(place.placeValue)))}.`,
      explainComparison(pair),
      `The ${getPlaceName(placeValue)} column decides: ${formatTrueInequality(pair, '>')}.`,
    ],
  });
}

export function createLinePositionQuestion(random) {
  const min = random.pickInRotation([10_000, 60_000, 30_000, 80_000, 40_000]);
  const { offset, columnShift, otherOffsets } = random.pickInRotation(LINE_POSITIONS);
  const shifted = applyPlaceValueOffByOne(offset, columnShift);
  const offsets = sortBy([offset, shifted.response, ...otherOffsets], Number);
  const answer = getOptionLetter(offsets, offset);
  const value = min + offset;
  const lowerTick = value - (value % 1000);
  return createTapFigureQuestion({
    prompt: formatText`Tap the point that shows **${value}**.`,
    figure: drawNumberLine({
      min,
      max: min + 10_000,
      intervalCount: 10,
      labeledTicks: [min, min + 5000, min + 10_000],
      candidateValues: offsets.map((candidateOffset) => min + candidateOffset),
    }),
    answer,
    distractors: [mapResponse(shifted, (response) => getOptionLetter(offsets, response))],
    clue: formatText`Each space is 1,000. Between which two thousands is ${value}?`,
    steps: [
      formatText`The marks count by 1,000, and ${lowerTick} < ${value} < ${lowerTick + 1000}.`,
      formatText`That is the ${formatOrdinalWords(Math.ceil(offset / 1000))} space after ${min}.`,
      `Point ${answer} is in that space.`,
    ],
  });
}
