import {
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatList,
  formatNumber,
  formatSum,
  formatText,
  getDigit,
  getPlaceName,
  getRegionLabel,
  pickChild,
  splitIntoPlaces,
  sumBy,
} from '../../../authoring/index.js';
import { drawAdditionWork, drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';
import { applyOperandsLeftAligned } from '../../../misconceptions/rules/additionSubtraction.js';
import { drawNearbyNumber } from '../shared/nearbyNumber.js';
import { drawAddends, explainColumn, findColumn, formatColumnSum } from './additionWork.js';

/** Draws addends whose column at `placeValue` receives a carry. */
function drawAddendsWithCarryInto(random, digitCount, placeValue) {
  return drawAddends(random, [digitCount, digitCount], (columns) =>
    columns.some((column) => column.placeValue * 10 === placeValue),
  );
}

export function createWrongColumnQuestion(random) {
  const child = pickChild(random);
  const placeValue = random.pickInRotation([10, 100, 1000]);
  // Dropping the carry from a total of 10 would make the next column wrong too.
  const addends = random.drawUntil(
    () => drawAddendsWithCarryInto(random, 4, placeValue),
    (candidates) => findColumn(candidates, placeValue).total !== 10,
  );
  const result = sumBy(addends) - placeValue;
  const figure = drawColumnArithmetic({
    operator: '+',
    operands: addends,
    result,
    tapTarget: 'column',
  });
  return createTapFigureQuestion({
    prompt: `One digit in ${child.name}’s sum is wrong. Tap the column with the wrong digit.`,
    figure,
    answer: placeValue,
    clue: 'Add the numbers yourself, starting with the ones. Compare each digit as you go.',
    steps: [
      explainColumn(findColumn(addends, placeValue / 10)),
      explainColumn(findColumn(addends, placeValue)),
      `${child.name} forgot the regrouped 1 and wrote ${getDigit(result, placeValue)} in ${getRegionLabel(figure, placeValue)}.`,
    ],
    explanationPicture: drawAdditionWork(addends),
  });
}

/** `hiddenDigit` must occur exactly once in `top`. */
function drawHiddenDigitSum([top, bottom], hiddenDigit) {
  const result = top + bottom;
  const operands = [formatNumber(top).replace(hiddenDigit, BLANK), bottom];
  const digitNames = splitIntoPlaces(top).map(({ digit }) =>
    digit === hiddenDigit ? 'a box' : digit,
  );
  return {
    ...drawColumnArithmetic({ operator: '+', operands, result }),
    altText: formatText`An addition written in columns. From the left, the top row has ${formatList(digitNames)}. The next row is ${bottom}. Under the line is ${result}.`,
  };
}

export function createHiddenDigitQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const answer = random.pickInRotation([2, 5, 3, 6, 4]);
  const addends = random.drawUntil(
    () => drawAddendsWithCarryInto(random, 4, placeValue),
    ([candidate]) => getDigit(candidate, placeValue) === answer,
  );
  const column = findColumn(addends, placeValue);
  return createNumericQuestion({
    prompt: 'This sum is correct. What digit is hidden by the box?',
    picture: drawHiddenDigitSum(addends, answer),
    answer,
    distractors: [{ response: answer + column.carry, misconceptionId: 'addition-carry-omitted' }],
    clue: `Start from the right. Does the ${getPlaceName(placeValue / 10)} column regroup into the column with the box?`,
    steps: [
      explainColumn(findColumn(addends, placeValue / 10)),
      `In the ${getPlaceName(placeValue)} column, 1 + ${BLANK} + ${column.digits[1]} must end in ${column.total % 10}.`,
      `${formatColumnSum(column)}, so the hidden digit is ${answer}.`,
    ],
  });
}

export function createSumEstimateQuestion(random) {
  const roundedAddends = [random.drawInteger(21, 48) * 1000, random.drawInteger(4, 8) * 1000];
  const [first, second] = roundedAddends;
  const addends = roundedAddends.map((rounded) => drawNearbyNumber(random, rounded, 200));
  const answer = first + second;
  return createChoiceQuestion({
    prompt: `Which is the best estimate of ${formatSum(addends)}?`,
    answer,
    distractors: [applyOperandsLeftAligned(roundedAddends)],
    wrongChoices: random.shuffleItems([first - second, answer * 10, answer / 10]),
    clue: `Round ${formatList(addends)} to the nearest thousand.`,
    steps: [
      formatText`${addends[0]} is about ${first}, and ${addends[1]} is about ${second}.`,
      formatText`${formatSum(roundedAddends)} = ${answer}, so the best estimate is ${answer}.`,
    ],
  });
}
