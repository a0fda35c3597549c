import { formatSum, sumFractions } from '../../../authoring/index.js';
import { getNumerators } from '../shared/fraction.js';

export function explainPartCountSum(addends) {
  const sum = sumFractions(addends);
  return `Count the ${sum.partsName}: ${formatSum(getNumerators(addends))} = ${sum.numerator}.`;
}
