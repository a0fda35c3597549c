export { drawPatternSequence } from './termSequence.js';
export { drawTilePattern } from './tilePattern.js';
