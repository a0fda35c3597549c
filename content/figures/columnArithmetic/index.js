export { drawPartialProducts, drawPartialQuotients } from './partialLayouts.js';
export * from './solvedWork.js';
export { drawColumnArithmetic } from './standardLayout.js';
