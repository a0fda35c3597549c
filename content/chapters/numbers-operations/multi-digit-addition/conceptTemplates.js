import {
  createNumericQuestion,
  createTapFigureQuestion,
  formatOrdinalWords,
  formatPlaceCount,
  formatSum,
  formatText,
  getPlaceName,
  getRegionLabel,
  pickChild,
} from '../../../authoring/index.js';
import { drawAdditionWork, drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';
import {
  applyDigitFaceValue,
  applyPlaceValueOffByOne,
} from '../../../misconceptions/rules/placeValue.js';
import { drawAddends, explainColumn, findColumn, formatColumnSum } from './additionWork.js';

function drawAddendsWithOneCarry(random, digitCount, placeValue) {
  return drawAddends(
    random,
    [digitCount, digitCount],
    (columns) => columns.length === 1 && columns[0].placeValue === placeValue,
  );
}

export function createRegroupingColumnQuestion(random) {
  const placeValue = random.pickInRotation([1, 10, 100]);
  const addends = drawAddendsWithOneCarry(random, 4, placeValue);
  const figure = drawColumnArithmetic({ operator: '+', operands: addends, tapTarget: 'column' });
  return createTapFigureQuestion({
    prompt: 'Tap the column whose digits make enough to regroup.',
    figure,
    answer: placeValue,
    clue: 'Add the two digits in each column. How many do you need to make a trade?',
    steps: [
      'You regroup when a column makes 10 or more.',
      explainColumn(findColumn(addends, placeValue)),
      `Only ${getRegionLabel(figure, placeValue)} makes enough to regroup.`,
    ],
  });
}

export function createCarryValueQuestion(random) {
  const child = pickChild(random);
  const placeValue = random.pickInRotation([1, 10, 100, 1000]);
  const addends = drawAddendsWithOneCarry(random, 5, placeValue);
  const answer = placeValue * 10;
  // The default alt text names the place value of the carry, which is the answer.
  const altText = `${formatSum(addends)}, written in columns. A small 1 is above the ${formatOrdinalWords(String(answer).length)} column from the right.`;
  return createNumericQuestion({
    prompt: `${child.name} writes a small 1 when ${child.subject} regroups. What is the value of that small 1?`,
    picture: { ...drawAdditionWork(addends), altText },
    answer,
    distractors: [
      applyDigitFaceValue(answer, answer),
      answer > 10 && applyPlaceValueOffByOne(answer, -1),
      applyPlaceValueOffByOne(answer, 1),
    ],
    clue: 'Name the places from the right. Which place is the small 1 in?',
    steps: [
      `In the ${getPlaceName(placeValue)} column, ${formatColumnSum(findColumn(addends, placeValue))}.`,
      `${child.name} trades ${formatPlaceCount(10, placeValue)} for ${formatPlaceCount(1, answer)}.`,
      formatText`The value of the small 1 is ${answer}.`,
    ],
  });
}
