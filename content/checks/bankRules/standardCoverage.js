import { getStandard, standards } from '../../curriculum/standards.js';
import { createBankRule } from '../rule.js';

// A chapter on a sub-standard also covers the parent standard.
export default createBankRule('standard-coverage', ({ chapters }) => {
  const coveredCodes = chapters.flatMap(({ standardCode }) => [
    standardCode,
    getStandard(standardCode).parentCode,
  ]);
  return standards
    .filter(({ code, grade }) => grade === 4 && !coveredCodes.includes(code))
    .map(({ code }) => `no chapter teaches ${code}`);
});
