import {
  applyAdditiveComparisonSubstituted,
  applyKeywordOperationInverted,
  applySubtractiveComparisonSubstituted,
} from '../../../misconceptions/rules/wordProblems.js';

// The word "times" suggests multiplying, so it explains the inverse operation in only one case.
const UNKNOWN_CASES = [
  {
    unknownRole: 'smaller',
    operator: '÷',
    inverseOperator: '×',
    inverseMisconceptionId: 'keyword-operation-inverted',
    additiveOperator: '−',
    reason: 'You know the larger amount, so divide to find one unit.',
  },
  {
    unknownRole: 'larger',
    operator: '×',
    inverseOperator: '÷',
    inverseMisconceptionId: 'comparison-roles-reversed',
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
        { response: smaller / multiplier, misconceptionId: 'comparison-roles-reversed' },
        applyAdditiveComparisonSubstituted(smaller, multiplier),
      ]
    : [
        applyKeywordOperationInverted(larger, '÷', multiplier),
        applySubtractiveComparisonSubstituted(larger, multiplier),
      ];
}
