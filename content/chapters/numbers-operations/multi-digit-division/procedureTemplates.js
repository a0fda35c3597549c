import {
  BLANK,
  createChoiceQuestion,
  createDivision,
  createNumericQuestion,
  formatDivision,
  formatDivisionEquation,
  formatDivisionResult,
  formatPlaceCount,
  mapResponse,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawDivisionWork } from '../../../figures/columnArithmetic/index.js';
import {
  applyQuotientZeroOmitted,
  applyRemainderExceedsDivisor,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawExactDivision, explainDivision, listQuotientDistractors } from './divisionWork.js';

const INNER_ZERO_SHAPES = [
  { digitCount: 3, zeroPlaceValue: 10 },
  { digitCount: 4, zeroPlaceValue: 100 },
  { digitCount: 4, zeroPlaceValue: 10 },
];

function createQuotientQuestion(division) {
  const { dividend, divisor, quotient } = division;
  const { placeValue } = splitIntoPlaces(quotient)[0];
  const leadingUnits = formatPlaceCount(Math.floor(dividend / placeValue), placeValue);
  return createNumericQuestion({
    prompt: `Divide.\n${formatDivision(division)} = ${BLANK}`,
    answer: quotient,
    distractors: listQuotientDistractors(division),
    clue: `Start by sharing ${leadingUnits} among ${divisor} groups. Then go on, one place at a time.`,
    steps: explainDivision(division),
    explanationPicture: drawDivisionWork(division),
  });
}

export function createExactQuotientQuestion(random) {
  const digitCount = random.pickInRotation([3, 3, 4]);
  return createQuotientQuestion(drawExactDivision(random, { digitCount }));
}

export function createInnerZeroQuestion(random) {
  return createQuotientQuestion(
    drawExactDivision(random, random.pickInRotation(INNER_ZERO_SHAPES)),
  );
}

export function createQuotientAndRemainderQuestion(random) {
  const { divisor, quotient } = drawExactDivision(random, { digitCount: 3, zeroPlaceValue: 10 });
  const remainder = random.drawInteger(1, divisor - 1);
  const division = createDivision({ divisor, quotient, remainder });
  const zeroOmitted = applyQuotientZeroOmitted(quotient);
  const formatChoice = (value) => formatDivisionResult({ quotient: value, remainder });
  return createChoiceQuestion({
    prompt: `What is ${formatDivision(division)}?`,
    answer: formatChoice(quotient),
    distractors: [
      mapResponse(zeroOmitted, formatChoice),
      applyRemainderExceedsDivisor(division.dividend, divisor),
    ],
    wrongChoices: [formatChoice(zeroOmitted.response * 10)],
    clue: `Share the hundreds first. Keep going until less than ${divisor} is left.`,
    steps: [
      ...explainDivision(division),
      `With ${remainder} left over, ${formatDivisionEquation(division)}.`,
    ],
    explanationPicture: drawDivisionWork(division),
  });
}
