import { createBankRule } from '../rule.js';
import { FIGURE_TYPES } from '../schemas.js';

const MAX_PERCENT = 20;

export default createBankRule('figure-types', ({ pictures }) => {
  const maxCount = Math.floor((pictures.length * MAX_PERCENT) / 100);
  return FIGURE_TYPES.map((type) => {
    const count = pictures.filter((picture) => picture.type === type).length;
    return (
      (count === 0 || count > maxCount) &&
      `expected 1 to ${maxCount} ${type} pictures, found ${count}`
    );
  });
});
