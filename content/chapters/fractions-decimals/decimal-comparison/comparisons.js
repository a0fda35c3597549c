// A decimal is text with one or two decimal places, because "0.5" and "0.50" look different.
import { formatDecimal, formatList, NONZERO_DIGITS, sortBy } from '../../../authoring/index.js';

const getFractionDigits = (decimal) => decimal.split('.')[1];

/** Each misconception orders decimals that share a whole part by its own key. */
const FAULTY_ORDERINGS = [
  {
    misconceptionId: 'decimal-longer-is-larger',
    getSortKey: (decimal) => Number(getFractionDigits(decimal)),
  },
  {
    misconceptionId: 'decimal-shorter-is-larger',
    getSortKey: (decimal) => Number(decimal) - getFractionDigits(decimal).length,
  },
];

/**
 * Solves a question by value, and again under each misconception.
 * @param {string[]} decimals They share a whole part and differ in value.
 * @param {(ascendingDecimals: string[]) => string} getResponse
 * @returns {{ answer: string, distractors: Array<{ response: string, misconceptionId: string }> }}
 */
export function solveByOrdering(decimals, getResponse) {
  const answer = getResponse(sortBy(decimals, Number));
  const distractors = FAULTY_ORDERINGS.map(({ misconceptionId, getSortKey }) => ({
    response: getResponse(sortBy(decimals, getSortKey)),
    misconceptionId,
  }));
  return { answer, distractors: distractors.filter(({ response }) => response !== answer) };
}

/** Draws ascending decimals with different tenths digits and the given counts of decimal places. */
export function drawAscendingDecimals(random, placeCounts, whole = 0) {
  const tenthsDigits = sortBy(random.pickItems(NONZERO_DIGITS, placeCounts.length), Number);
  return placeCounts.map((placeCount, index) => {
    const hundredthsDigit = placeCount === 2 ? random.pickItem(NONZERO_DIGITS) : 0;
    return formatDecimal(whole * 100 + tenthsDigits[index] * 10 + hundredthsDigit);
  });
}

/** Draws `[lesser, greater]`. The longer decimal is the greater one in every second question. */
export function drawUnequalLengthPair(random, whole) {
  const placeCounts = random.pickInRotation([
    [1, 2],
    [2, 1],
  ]);
  return drawAscendingDecimals(random, placeCounts, whole);
}

/** Draws four shuffled decimals: two with one place, and two that are within a tenth of those. */
export function drawCloseDecimals(random, whole) {
  const direction = random.pickInRotation([1, -1]);
  const tenthsDigits = [random.drawInteger(2, 4), random.drawInteger(6, 9)];
  const values = tenthsDigits.flatMap((digit) => [
    digit * 10,
    digit * 10 + direction * random.drawInteger(1, 9),
  ]);
  return random.shuffleItems(values.map((value) => formatDecimal(whole * 100 + value)));
}

export function padDecimal(decimal) {
  return Number(decimal).toFixed(2);
}

/** Gives "0.06" for "0.6", and leaves a decimal with two places unchanged. */
export function misreadTenthsAsHundredths(decimal) {
  return decimal.replace(/\.(\d)$/, '.0$1');
}

function explainPadding(decimals) {
  const equations = decimals
    .filter((decimal) => decimal !== padDecimal(decimal))
    .map((decimal) => `${decimal} = ${padDecimal(decimal)}`);
  return `Rename tenths as hundredths: ${formatList(equations)}.`;
}

export function explainOrder(decimals) {
  const chain = sortBy(decimals, Number).map(padDecimal).join(' < ');
  return [explainPadding(decimals), `Now the parts are the same size: ${chain}.`];
}

/** `lesser` and `greater` share a whole part and differ in the tenths place. */
export function explainTenthsComparison(lesser, greater) {
  const [lesserDigit, greaterDigit] = [lesser, greater].map(
    (decimal) => getFractionDigits(decimal)[0],
  );
  return `The ones match, so compare the tenths. ${greater} has ${greaterDigit} in the tenths place, and ${lesser} has only ${lesserDigit}.`;
}
