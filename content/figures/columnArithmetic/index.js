export { drawPartialProducts, drawPartialQuotients } from './partialLayouts.js';
export { drawColumnArithmetic } from './standardLayout.js';
