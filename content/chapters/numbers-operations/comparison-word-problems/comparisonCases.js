import {
  applyAdditiveComparisonSubstituted,
  applyKeywordOperationInverted,
  applySubtractiveComparisonSubstituted,
} from '../../../misconceptions/rules/wordProblems.js';

const UNKNOWN_CASES = [
  {
    unknownRole: 'smaller',
    operator: '÷',
    inverseOperator: '×',
    additiveOperator: '−',
    reason: 'You know the larger amount, so divide to find one unit.',
  },
  {
    unknownRole: 'larger',
    operator: '×',
    inverseOperator: '÷',
    additiveOperator: '+',
    reason: 'You know one unit, so multiply to find the larger amount.',
  },
];

/** Draws a fact whose smaller amount is also divisible by the multiplier, so either operation looks possible. */
export function drawTwoWayFact(random) {
  const multiplier = random.pickInRotation([3, 4, 5]);
  const smaller = multiplier * random.drawInteger(2, 7);
  return { multiplier, smaller, larger: multiplier * smaller };
}

/** Returns a two-way fact with its unknown amount and the operators that relate to it. */
export function drawTwoWayCase(random) {
  return { fact: drawTwoWayFact(random), ...random.pickInRotation(UNKNOWN_CASES) };
}

/** With an `unknownRole` of 'larger', `smaller` must be divisible by `multiplier`. */
export function listComparisonDistractors({ smaller, larger, multiplier }, unknownRole) {
  return unknownRole === 'larger'
    ? [
        applyKeywordOperationInverted(smaller, '×', multiplier),
        applyAdditiveComparisonSubstituted(smaller, multiplier),
      ]
    : [
        applyKeywordOperationInverted(larger, '÷', multiplier),
        applySubtractiveComparisonSubstituted(larger, multiplier),
      ];
}
