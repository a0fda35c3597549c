import {
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  createRange,
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatText,
  getPlaceName,
  mapResponses,
} from '../../../authoring/index.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import {
  applyDigitFaceValue,
  applyPlaceValueOffByOne,
} from '../../../misconceptions/rules/placeValue.js';
import { drawFact, scaleFact } from './unitProducts.js';

const CHART_PLACE_VALUES = [1000, 100, 10, 1];

export function createUnitFormQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const { fact, factors, unitCount, product } = scaleFact(drawFact(random), [1, placeValue]);
  const placeName = getPlaceName(placeValue);
  return createNumericQuestion({
    prompt: `How many ${placeName} does this make?\n${formatProduct(factors)} = ${BLANK} ${placeName}`,
    answer: unitCount,
    unit: placeName,
    distractors: [
      unitCount % 10 === 0 && applyTrailingZeroOmitted(unitCount),
      applyPlaceValueOffByOne(unitCount, 1),
    ],
    clue: formatText`How many ${placeName} are in ${factors[1]}? You have ${fact[0]} groups of that many.`,
    steps: [
      formatText`${factors[1]} is ${formatPlaceCount(fact[1], placeValue)}.`,
      formatText`${formatProductEquation(fact)}, so ${fact[0]} groups make ${unitCount} ${placeName}, or ${product}.`,
    ],
  });
}

export function createDiskGroupsQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const groupCount = random.pickInRotation([3, 4]);
  // More than 5 disks wrap onto a second line, which would look like another group.
  const diskCount = random.pickInRotation([4, 3, 5, 2]);
  const groupValue = diskCount * placeValue;
  const row = CHART_PLACE_VALUES.map((column) => (column === placeValue ? diskCount : 0));
  const formatChoice = (value) => formatProduct([groupCount, value]);
  const adjacentValues = [-1, 1]
    .map((columnShift) => applyPlaceValueOffByOne(groupValue, columnShift))
    .filter(({ response }) => response >= 10 && response < 10_000);
  return createChoiceQuestion({
    prompt: 'Each row of disks is one group. Which product do the disks show?',
    picture: {
      ...drawPlaceValueDisks({
        placeValues: CHART_PLACE_VALUES,
        rows: createRange(groupCount).map(() => row),
      }),
      altText: `A place value chart with ${groupCount} rows. Each row has ${diskCount} disks in the ${getPlaceName(placeValue)} column.`,
    },
    answer: formatChoice(groupValue),
    distractors: mapResponses(
      [...adjacentValues, applyDigitFaceValue(groupValue, placeValue)],
      formatChoice,
    ),
    wrongChoices: CHART_PLACE_VALUES.map((column) => formatChoice(diskCount * column)),
    clue: 'Look at which column the disks are in. What is one whole row worth?',
    steps: [
      formatText`Each row has ${formatPlaceCount(diskCount, placeValue)}, which is ${groupValue}.`,
      `There are ${groupCount} rows, so the disks show ${formatChoice(groupValue)}.`,
    ],
  });
}
