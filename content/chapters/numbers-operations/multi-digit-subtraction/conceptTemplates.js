import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatList,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
  getRegionLabel,
  pickChild,
} from '../../../authoring/index.js';
import { drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';
import { drawOperandsWithZeros, formatDifference } from './subtractionWork.js';

const ZERO_RUNS = [[10], [10, 100], [10, 100, 1000]];

export function createRenamingQuestion(random) {
  const child = pickChild(random);
  const operands = drawOperandsWithZeros(random, { digitCount: 3, zeroPlaceValues: [10] });
  const [minuend] = operands;
  const hundredCount = getDigit(minuend, 100);
  const oneCount = getDigit(minuend, 1) + 10;
  const formatUnits = (hundreds, tens) =>
    `${formatPlaceCount(hundreds, 100)}, ${tens} tens, ${oneCount} ones`;
  const answer = formatUnits(hundredCount - 1, 9);
  return createChoiceQuestion({
    prompt: `${child.name} regroups ${minuend} to find ${formatDifference(operands)}. Which of these is still equal to ${minuend}?`,
    answer,
    distractors: [
      { response: formatUnits(hundredCount, 9), misconceptionId: 'borrow-from-zero' },
      { response: formatUnits(hundredCount - 1, 0), misconceptionId: 'borrow-across-zero' },
      { response: formatUnits(hundredCount - 1, 10), misconceptionId: 'borrow-no-decrement' },
    ],
    clue: `${minuend} has no tens to trade. Start by breaking up 1 hundred.`,
    steps: [
      `Trade 1 hundred for 10 tens. That leaves ${formatPlaceCount(hundredCount - 1, 100)}.`,
      `Trade 1 ten for 10 ones. That leaves 9 tens and makes ${oneCount} ones.`,
      `${minuend} is equal to ${answer}.`,
    ],
  });
}

export function createFirstTradeQuestion(random) {
  const zeroPlaceValues = random.pickInRotation(ZERO_RUNS);
  const operands = drawOperandsWithZeros(random, { digitCount: 5, zeroPlaceValues });
  const [minuend, subtrahend] = operands;
  const answer = zeroPlaceValues.at(-1) * 10;
  const figure = drawColumnArithmetic({ operator: '−', operands, tapTarget: 'column' });
  return createTapFigureQuestion({
    prompt:
      'The top number needs more ones. Move left from the ones. Tap the first column where the top number has something to trade.',
    figure,
    answer,
    distractors: [{ response: 10, misconceptionId: 'borrow-from-zero' }],
    clue: formatText`Look only at ${minuend}, and start with its tens. Can a 0 give anything?`,
    steps: [
      `You cannot take ${getDigit(subtrahend, 1)} ones from ${formatPlaceCount(getDigit(minuend, 1), 1)}, so look to the left.`,
      `The top number has no ${formatList(zeroPlaceValues.map(getPlaceName), 'or')} to trade.`,
      `Start trading with the ${formatPlaceCount(getDigit(minuend, answer), answer)} in ${getRegionLabel(figure, answer)}.`,
    ],
  });
}
