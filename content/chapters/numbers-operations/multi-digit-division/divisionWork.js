import {
  capitalizeText,
  createDivision,
  drawDistinctDigitNumber,
  formatProductEquation,
  formatSum,
  formatText,
  getExpandedAddends,
  getLeadingDigit,
  getPlaceName,
  mapResponse,
  multiplyFactors,
  replaceDigit,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import {
  applyPartialRemainderDiscarded,
  applyQuotientZeroOmitted,
} from '../../../misconceptions/rules/multiplicationDivision.js';

const DIVISORS = [3, 7, 4, 6, 5, 8];
const MAX_DIVIDEND = 9999;

/** The variant for a child who divides the first two digits together, then drops each leftover. */
function applyLaterRemaindersDiscarded({ dividend, divisor, quotient }) {
  const { digit, placeValue } = splitIntoPlaces(quotient)[0];
  const distractor = applyPartialRemainderDiscarded(dividend % placeValue, divisor);
  return mapResponse(distractor, (response) => digit * placeValue + response);
}

export function listQuotientDistractors(division) {
  const { dividend, divisor, quotient } = division;
  return [
    applyPartialRemainderDiscarded(dividend, divisor),
    getLeadingDigit(dividend) < divisor && applyLaterRemaindersDiscarded(division),
    applyQuotientZeroOmitted(quotient),
  ].filter((distractor) => distractor && distractor.response !== quotient);
}

/**
 * Draws an exact division in which some place leaves an amount to trade.
 * @param {object} shape
 * @param {number} shape.digitCount The length of the quotient.
 * @param {number} [shape.zeroPlaceValue] The place of the quotient's only 0.
 * @param {number} [shape.divisor] Defaults to another divisor for each question of the template.
 */
export function drawExactDivision(random, shape) {
  const { digitCount, zeroPlaceValue, divisor = random.pickInRotation(DIVISORS) } = shape;
  const drawQuotient = () => {
    const value = drawDistinctDigitNumber(random, digitCount);
    return zeroPlaceValue ? replaceDigit(value, zeroPlaceValue, 0) : value;
  };
  return random.drawUntil(
    () => createDivision({ divisor, quotient: drawQuotient() }),
    ({ dividend, quotient }) => {
      // A response with far fewer digits than the quotient is not one that a child would give.
      const { response } = applyPartialRemainderDiscarded(dividend, divisor);
      return dividend <= MAX_DIVIDEND && response !== quotient && response >= 100;
    },
  );
}

function explainPlace({ dividend, divisor, quotient }, { digit, placeValue }) {
  const heading = capitalizeText(getPlaceName(placeValue));
  const amount = dividend - divisor * (quotient - (quotient % (placeValue * 10)));
  if (digit === 0) {
    return formatText`${heading}: ${formatProductEquation([divisor, placeValue])} is more than ${amount}, so the quotient has 0 ${getPlaceName(placeValue)}.`;
  }
  const factors = [divisor, digit * placeValue];
  return formatText`${heading}: take out ${formatProductEquation(factors)}. That leaves ${amount - multiplyFactors(factors)}.`;
}

export function explainDivision(division) {
  const { quotient } = division;
  return [
    ...splitIntoPlaces(quotient).map((place) => explainPlace(division, place)),
    formatText`Add the parts of the quotient: ${formatSum(getExpandedAddends(quotient))} = ${quotient}.`,
  ];
}

/** Returns the multiple of the divisor that each place of the quotient takes out. */
export function getDividendParts({ divisor, quotient }) {
  return getExpandedAddends(quotient).map((part) => part * divisor);
}
