export { drawAngleDiagram, drawAngleDiagramGallery, drawAngleDiagramPanels } from './rays.js';
export {
  describeDirection,
  drawPointerDial,
  drawTurnCircle,
  drawTurnCircleGallery,
} from './turns.js';
