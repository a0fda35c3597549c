import {
  createRange,
  createTapFigureQuestion,
  formatCount,
  formatList,
  formatText,
  getPlaceName,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { getLetter } from '../../../figures/parts/panels.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';
import { drawClosePair, explainComparison, formatTrueInequality } from './numberPairs.js';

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
  const min = random.drawInteger(1, 8) * 10_000;
  const thousandsDigits = random.pickItem([
    [1, 3, 5, 7],
    [2, 4, 6, 8],
  ]);
  const answerIndex = random.pickInRotation(createRange(thousandsDigits.length));
  const thousandsDigit = thousandsDigits[answerIndex];
  const hundredsDigit = random.pickItem(
    thousandsDigits.filter((digit) => digit !== thousandsDigit),
  );
  const candidateValues = thousandsDigits.map((digit) => min + digit * 1000 + hundredsDigit * 100);
  const value = candidateValues[answerIndex];
  const lowerTick = min + thousandsDigit * 1000;
  return createTapFigureQuestion({
    prompt: formatText`Tap the point that shows **${value}**.`,
    figure: drawNumberLine({
      min,
      max: min + 10_000,
      intervalCount: 10,
      labeledTicks: [min, min + 5000, min + 10_000],
      candidateValues,
    }),
    answer: getLetter(answerIndex),
    // Reading the hundreds digit as the number of thousands leads to this point.
    distractors: [
      {
        response: getLetter(thousandsDigits.indexOf(hundredsDigit)),
        misconceptionId: 'place-value-off-by-one',
      },
    ],
    clue: formatText`Each space is 1,000. Between which two thousands is ${value}?`,
    steps: [
      formatText`The marks count by 1,000, and ${lowerTick} < ${value} < ${lowerTick + 1000}.`,
      formatText`Move ${formatCount(thousandsDigit, 'space')} from ${min} to reach ${lowerTick}.`,
      `Point ${getLetter(answerIndex)} is between that mark and the next one.`,
    ],
  });
}
