import {
  createNumericQuestion,
  createTapFigureQuestion,
  drawDistinctDigitNumber,
  formatList,
  formatPlaceCount,
  formatSum,
  formatText,
  getDigit,
  getExpandedAddends,
  getLetter,
  getPlaceName,
  replaceDigit,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import {
  drawPlaceValueChart,
  drawPlaceValueDisks,
} from '../../../figures/placeValueChart/index.js';
import {
  applyPlaceValueOffByOne,
  applyZeroPlaceholderOmitted,
} from '../../../misconceptions/rules/placeValue.js';

export function createNamedPlaceQuestion(random) {
  const placeValue = random.pickInRotation([100, 1000, 10_000, 100_000]);
  const value = drawDistinctDigitNumber(random, 6);
  const placeValues = splitIntoPlaces(value).map((place) => place.placeValue);
  const columnIndex = placeValues.indexOf(placeValue);
  const namesFromRight = placeValues.slice(columnIndex).reverse().map(getPlaceName);
  const placeName = getPlaceName(placeValue);
  return createTapFigureQuestion({
    prompt: `Tap the digit in the **${placeName}** place.`,
    figure: drawPlaceValueChart({ values: [value], header: 'letters', isTappable: true }),
    answer: placeValue,
    distractors: [
      applyPlaceValueOffByOne(placeValue, -1),
      columnIndex > 0 && applyPlaceValueOffByOne(placeValue, 1),
    ],
    clue: `The ${getDigit(value, 1)} is in the ones place. Start there and name each place as you move left.`,
    steps: [
      `Name the places from the right: ${namesFromRight.join(', ')}.`,
      `The ${placeName} digit is the ${getDigit(value, placeValue)} in Column ${getLetter(columnIndex)}.`,
    ],
  });
}

export function createDiskNumberQuestion(random) {
  const emptyPlaceValue = random.pickInRotation([10, 100, 1000]);
  const digitCount = random.pickInRotation([5, 6]);
  const value = replaceDigit(drawDistinctDigitNumber(random, digitCount), emptyPlaceValue, 0);
  const places = splitIntoPlaces(value);
  const diskCounts = places
    .filter(({ digit }) => digit > 0)
    .map(({ digit, placeValue }) => formatPlaceCount(digit, placeValue));
  return createNumericQuestion({
    prompt: 'What number do the disks show?',
    picture: drawPlaceValueDisks({
      placeValues: places.map(({ placeValue }) => placeValue),
      rows: [places.map(({ digit }) => digit)],
    }),
    answer: value,
    distractors: [applyZeroPlaceholderOmitted(value)],
    clue: 'Count the disks in each column. Every column needs a digit, even the empty one.',
    steps: [
      `The disks show ${formatList(diskCounts)}.`,
      `The ${getPlaceName(emptyPlaceValue)} column is empty, so a 0 holds that place.`,
      formatText`${formatSum(getExpandedAddends(value))} = ${value}.`,
    ],
  });
}
