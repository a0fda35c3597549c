import {
  createChoiceQuestion,
  createNumericQuestion,
  formatDivision,
  formatPlaceCount,
  formatSum,
  formatText,
  getExpandedAddends,
  mapResponse,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawAreaModel } from '../../../figures/areaModel.js';
import {
  applyPartialRemainderDiscarded,
  applyTrailingZeroOmitted,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { drawExactDivision, getDividendParts } from './divisionWork.js';

export function createMissingSideQuestion(random) {
  const hiddenIndex = random.pickInRotation([0, 1]);
  const division = drawExactDivision(random, { digitCount: 3 });
  const { divisor, quotient } = division;
  const parts = getExpandedAddends(quotient);
  const { digit, placeValue } = splitIntoPlaces(quotient)[hiddenIndex];
  const answer = parts[hiddenIndex];
  const area = answer * divisor;
  return createNumericQuestion({
    prompt: `This model shows ${formatDivision(division)}. What number is missing from the top?`,
    picture: drawAreaModel({
      rowParts: [divisor],
      columnParts: parts.with(hiddenIndex, '?'),
      cellLabels: [getDividendParts(division)],
    }),
    answer,
    distractors: [applyTrailingZeroOmitted(answer), applyMissingFactorBySubtraction(area, divisor)],
    clue: formatText`Look at the box under the question mark. ${divisor} times what number makes ${area}?`,
    steps: [
      formatText`That box holds ${area}, which is ${formatPlaceCount(digit * divisor, placeValue)}.`,
      `${digit * divisor} ÷ ${divisor} = ${digit}, so its top side is ${formatPlaceCount(digit, placeValue)}.`,
      `The missing number is ${answer}.`,
    ],
  });
}

export function createDividendSplitQuestion(random) {
  // None of these divides 10, so moving 10 between two parts spoils both.
  const divisor = random.pickInRotation([3, 4, 6, 7]);
  const division = random.drawUntil(
    () => drawExactDivision(random, { digitCount: 3, divisor }),
    ({ dividend }) =>
      dividend < 1000 &&
      getExpandedAddends(applyPartialRemainderDiscarded(dividend, divisor).response).length === 3 &&
      getExpandedAddends(dividend).some((part) => part % divisor > 0),
  );
  const { dividend } = division;
  const parts = getDividendParts(division);
  const [first, second, third] = parts;
  const discarded = applyPartialRemainderDiscarded(dividend, divisor);
  return createChoiceQuestion({
    prompt: `You want to find ${formatDivision(division)} in parts. Which sum makes ${dividend} using only multiples of ${divisor}?`,
    answer: formatSum(parts),
    distractors: [
      mapResponse(discarded, (response) =>
        formatSum(getDividendParts({ divisor, quotient: response })),
      ),
    ],
    wrongChoices: [getExpandedAddends(dividend), [first, second - 10, third + 10]].map(formatSum),
    clue: `Check two things. Do the parts add up to ${dividend}? Does ${divisor} divide each part with nothing left?`,
    steps: [
      ...parts.map((part) => `${part} ÷ ${divisor} = ${part / divisor}, with nothing left.`),
      `These parts also add up correctly: ${formatSum(parts)} = ${dividend}.`,
    ],
  });
}
