export { drawBeaker } from './beaker.js';
export { drawDial } from './dial.js';
export { drawRuler } from './ruler.js';
