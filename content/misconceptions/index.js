import { additionSubtractionMisconceptions } from './additionSubtraction.js';
import { decimalMisconceptions } from './decimals.js';
import { factorPatternMisconceptions } from './factorsPatterns.js';
import { fractionMisconceptions } from './fractions.js';
import { geometryMisconceptions } from './geometry.js';
import { graphMisconceptions } from './graphs.js';
import { measurementMisconceptions } from './measurement.js';
import { multiplicationDivisionMisconceptions } from './multiplicationDivision.js';
import { placeValueMisconceptions } from './placeValue.js';
import { wordProblemMisconceptions } from './wordProblems.js';

/**
 * `studentFeedback` is for the child, and must hold for every question that uses the id. The other
 * texts are for adults. `chapterId` is the chapter that teaches the idea.
 * @type {Array<{ id, chapterId, title, description, remediationActivity, studentFeedback }>}
 */
export const misconceptions = [
  ...placeValueMisconceptions,
  ...additionSubtractionMisconceptions,
  ...wordProblemMisconceptions,
  ...factorPatternMisconceptions,
  ...multiplicationDivisionMisconceptions,
  ...measurementMisconceptions,
  ...graphMisconceptions,
  ...fractionMisconceptions,
  ...decimalMisconceptions,
  ...geometryMisconceptions,
];
