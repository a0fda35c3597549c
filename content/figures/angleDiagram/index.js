export { drawAngleDiagram, drawAngleDiagramGallery, drawAngleDiagramPanels } from './rays.js';
export { drawPointerDial, drawTurnCircle, drawTurnCircleGallery } from './turns.js';
