// The one import that a lesson or template needs, apart from figures and misconception rules.
export { createRange, sortBy, sumBy } from '../../src/domain/collections.js';
export { BLANK } from '../../src/domain/mathText.js';
export * from '../../src/domain/numberFormat.js';
export * from './children.js';
export * from './lessonBlocks.js';
export * from './placeValue.js';
export * from './quantityFormat.js';
export * from './questions.js';
export * from './wording.js';
