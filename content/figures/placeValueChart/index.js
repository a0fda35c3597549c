export { drawPlaceValueCoins } from './coinChart.js';
export { drawPlaceValueChart } from './digitChart.js';
export { drawPlaceValueDisks } from './diskChart.js';
