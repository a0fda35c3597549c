const INVERSE_OPERATIONS = {
  '+': (first, second) => Math.abs(first - second),
  '−': (first, second) => first + second,
  '÷': (first, second) => first * second,
};

/** Reads "`multiplier` times as many as `smallerAmount`" as "`multiplier` more". */
export function applyAdditiveComparisonSubstituted(smallerAmount, multiplier) {
  const response = smallerAmount + multiplier;
  return { response, misconceptionId: 'additive-comparison-substituted' };
}

/** The variant for an unknown smaller amount: subtracts `multiplier` instead of dividing by it. */
export function applySubtractiveComparisonSubstituted(largerAmount, multiplier) {
  const response = largerAmount - multiplier;
  return { response, misconceptionId: 'additive-comparison-substituted' };
}

/**
 * Applies the inverse of the correct operation, with the greater operand first.
 * @param {'+' | '−' | '÷'} correctOperator
 */
export function applyKeywordOperationInverted(first, correctOperator, second) {
  const response = INVERSE_OPERATIONS[correctOperator](first, second);
  return { response, misconceptionId: 'keyword-operation-inverted' };
}

/** @param {number | string} stepResult The value of a solution step before the last one. */
export function applyIntermediateResultAsAnswer(stepResult) {
  return { response: stepResult, misconceptionId: 'intermediate-result-as-answer' };
}

export function applyMissingFactorBySubtraction(product, knownFactor) {
  return { response: product - knownFactor, misconceptionId: 'missing-factor-by-subtraction' };
}
