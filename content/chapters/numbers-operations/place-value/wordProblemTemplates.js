import {
  createChoiceQuestion,
  createNumericQuestion,
  drawNumberWithDigit,
  formatCount,
  formatPlaceCount,
  formatSum,
  formatText,
  getDigit,
  getExpandedAddends,
  getPlaceName,
  mapResponses,
  NONZERO_DIGITS,
  pickChild,
  replaceDigit,
  splitIntoPlaces,
  sumBy,
} from '../../../authoring/index.js';
import {
  applyPlaceValueOffByOne,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';

const CROWD_SITUATIONS = [
  { opening: 'A stadium is packed for a soccer game.', people: 'fans' },
  { opening: 'A town counts everyone who lives there.', people: 'people' },
  { opening: 'A zoo counts its visitors for one month.', people: 'visitors' },
  { opening: 'A big city counts all of its students.', people: 'students' },
];

const GAME_SITUATIONS = [
  { game: 'treasure game', verb: 'finds', prizes: ['crown', 'gem', 'coin'] },
  { game: 'space game', verb: 'visits', prizes: ['planet', 'moon', 'comet'] },
  { game: 'diving game', verb: 'collects', prizes: ['pearl', 'shell', 'pebble'] },
  { game: 'farm game', verb: 'picks', prizes: ['pumpkin', 'melon', 'apple'] },
  { game: 'pinball game', verb: 'hits', prizes: ['star', 'bell', 'bumper'] },
];

// Each set skips a place, so that the score has an interior zero.
const PRIZE_PLACE_VALUE_SETS = [
  [10_000, 1000, 10],
  [10_000, 100, 10],
  [100_000, 1000, 100],
];

function swapDigits(value, firstPlaceValue, secondPlaceValue) {
  const partlySwapped = replaceDigit(value, firstPlaceValue, getDigit(value, secondPlaceValue));
  return replaceDigit(partlySwapped, secondPlaceValue, getDigit(value, firstPlaceValue));
}

export function createCrowdSizeQuestion(random) {
  const { opening, people } = random.pickInRotation(CROWD_SITUATIONS);
  const placeValue = random.pickInRotation([100, 1000, 10_000]);
  const digit = random.pickInRotation(NONZERO_DIGITS);
  const answer = drawNumberWithDigit(random, { digitCount: 5, digit, placeValue });
  const digitValue = digit * placeValue;
  const moveDigit = (targetPlaceValue) => swapDigits(answer, placeValue, targetPlaceValue);
  const adjacentPlaces = [-1, 1]
    .map((columnShift) => applyPlaceValueOffByOne(placeValue, columnShift))
    .filter(({ response }) => response < answer);
  return createChoiceQuestion({
    prompt: formatText`${opening} In the number of ${people}, the digit ${digit} is worth **${digitValue}**. Which number could it be?`,
    answer,
    distractors: mapResponses(adjacentPlaces, moveDigit),
    wrongChoices: splitIntoPlaces(answer).map((place) => moveDigit(place.placeValue)),
    clue: formatText`In which place is the digit ${digit} worth ${digitValue}? Check that place in each number.`,
    steps: [
      formatText`${digitValue} is ${formatPlaceCount(digit, placeValue)}, so the ${digit} must be in the ${getPlaceName(placeValue)} place.`,
      formatText`The only number with the ${digit} in that place is ${answer}.`,
    ],
  });
}

export function createGameScoreQuestion(random) {
  const { game, verb, prizes } = random.pickInRotation(GAME_SITUATIONS);
  const child = pickChild(random);
  const prizeGroups = random.pickInRotation(PRIZE_PLACE_VALUE_SETS).map((placeValue, index) => {
    const count = random.drawInteger(2, 9);
    return { name: formatCount(count, prizes[index]), placeValue, points: count * placeValue };
  });
  const score = sumBy(prizeGroups, ({ points }) => points);
  return createNumericQuestion({
    prompt: [
      `In a ${game}, ${child.name} ${verb}:`,
      ...prizeGroups.map(
        ({ name, placeValue }) => formatText`${name} worth ${placeValue} points each`,
      ),
      `What is ${child.possessive} total score?`,
    ].join('\n'),
    answer: score,
    unit: 'points',
    distractors: [applyZeroPlaceholderOmitted(score)],
    clue: `Start with the ${prizeGroups[0].name}. How many points are they worth together?`,
    steps: [
      ...prizeGroups.map(({ name, points }) => formatText`The ${name} are worth ${points} points.`),
      formatText`${formatSum(getExpandedAddends(score))} = ${score} points.`,
    ],
  });
}
