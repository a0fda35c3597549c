import { createBankRule } from '../rule.js';

export const MIN_PICTURE_COUNT = 557;

export default createBankRule('picture-count', ({ pictures }) => [
  pictures.length < MIN_PICTURE_COUNT &&
    `expected at least ${MIN_PICTURE_COUNT} pictures, found ${pictures.length}`,
]);
