export { drawLShape, drawRectangleBorder } from './cutouts.js';
export { drawRectangle, drawRectanglePair, drawRectanglePanels } from './layouts.js';
export { drawUnrolledPerimeter } from './unrolledPerimeter.js';
