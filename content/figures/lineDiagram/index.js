export { drawLineGrid } from './lineGrid.js';
export { drawLineDiagram, drawLineDiagramGallery, drawLineDiagramPanels } from './lines.js';
export { drawStreetMap } from './streetMap.js';
