import { capitalizeText, formatCount, formatText } from '../../../authoring/index.js';
import { drawBarGraph } from '../../../figures/barGraph.js';
import { listDisplayEntries } from './categoryData.js';

/** Draws the result of `drawScaledData`. Other `options` go to `drawBarGraph`. */
export function drawDataBarGraph(data, { hiddenEntry, ...options } = {}) {
  const { title, unit, scaleStep, orientation, entries } = data;
  const greatestValue = Math.max(...entries.map((entry) => entry.value));
  // An even step count keeps a number on the last grid line when `labelInterval` is 2.
  const axisMax = Math.ceil(greatestValue / (2 * scaleStep)) * 2 * scaleStep;
  return drawBarGraph({
    title,
    axisTitle: capitalizeText(unit),
    bars: listDisplayEntries(data, hiddenEntry),
    scaleStep,
    axisMax,
    orientation,
    labelInterval: orientation === 'horizontal' && axisMax >= 100 ? 2 : 1,
    ...options,
  });
}

export function explainBarValue({ scaleStep }, { label, value }) {
  const stepCount = value / scaleStep;
  return formatText`The ${label} bar is ${formatCount(stepCount, 'step')} of ${scaleStep}: ${stepCount} × ${scaleStep} = ${value}.`;
}
