export { drawMirrorGrid } from './mirrorGrid.js';
export { drawPolygon, drawPolygonGallery, drawPolygonGroups, drawPolygonPanels } from './shapes.js';
