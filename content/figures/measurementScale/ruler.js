import { formatMixedNumber } from '../../authoring/quantityFormat.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { capitalizeText } from '../../authoring/wording.js';
import { palette } from '../../drawing/palette.js';
import { createGroup, createLines, createPath, createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { RULER_OBJECT_RENDERERS } from './rulerObjects.js';
import { createTicks, describePosition, describeScale, findTick } from './scale.js';

const SCALE_LEFT = 18;
const SCALE_WIDTH = FIGURE_WIDTH - 2 * SCALE_LEFT;
const RULER_HEIGHT = 58;
const FRACTION_LABEL_EXTRA_HEIGHT = 12;

const getTickX = (tick) => SCALE_LEFT + tick.ratio * SCALE_WIDTH;

function getTickLength({ index, label }, { labelInterval }) {
  if (label) return 18;
  return (2 * index) % labelInterval === 0 ? 13 : 9;
}

function drawTickLabel(tick, { top, scale, hasFractionLabels }) {
  const x = getTickX(tick);
  if (tick.label) return createLabel(tick.label, { x, y: top + 30, fontSize: 16 });
  if (!hasFractionLabels) return null;
  const text = formatMixedNumber(tick.index, scale.labelInterval);
  return createLabel(text, { x, y: top + 32, color: palette.darkOrange });
}

function drawBody(options) {
  const { top, height, scale, unit } = options;
  const ticks = createTicks(scale);
  const tickLines = ticks.map((tick) =>
    [top, top + getTickLength(tick, scale)].map((y) => ({ x: getTickX(tick), y })),
  );
  return [
    createRect({ x: 1, y: top, width: FIGURE_WIDTH - 2, height, rx: 4, fill: palette.lightYellow }),
    createLines(tickLines),
    ticks.map((tick) => drawTickLabel(tick, options)),
    createLabel(unit, { x: 10, y: top + height - 11, anchor: 'start', color: palette.mutedInk }),
  ];
}

function drawObject({ kind, start = 0, end }, { scale, y, rulerTop }) {
  const [left, right] = [start, end].map((value) => getTickX(findTick(scale, value)));
  const guideLines = [left, right].map((x) => [
    { x, y: rulerTop },
    { x, y },
  ]);
  return {
    guides: createLines(guideLines, { strokeWidth: 1, strokeDasharray: '3 3' }),
    shape: RULER_OBJECT_RENDERERS[kind]({ left, right, y }),
  };
}

function drawFlag(x, rulerTop) {
  return createPath(`M${x} ${rulerTop}v-34l16 7-16 7`, { fill: palette.red, strokeWidth: 2 });
}

function describeObject({ start = 0, end }, name, scale) {
  return `${name} starts ${describePosition(scale, start)} and ends ${describePosition(scale, end)}.`;
}

/**
 * Draws a ruler or measuring tape, not life-size, under objects or a flag. Every value must lie on
 * a tick.
 * @param {object} parameters
 * @param {number} [parameters.min] The value at the first tick. Defaults to 0.
 * @param {number} parameters.max The value at the last tick.
 * @param {number} parameters.intervalCount Spaces from `min` to `max`, at most 24.
 * @param {number} parameters.labelInterval Spaces from one numbered tick to the next.
 * @param {string} parameters.unit Printed on the ruler, such as "inches".
 * @param {Array<{ kind: string, start?: number, end: number }>} [parameters.objects] Up to 4,
 *   stacked from the top. `kind` is pencil, crayon, ribbon, leaf, shell or fish. An object spans
 *   at least a sixth of the ruler, and `start` defaults to 0.
 * @param {number} [parameters.flagValue] Marks one position, such as where a jump lands.
 * @param {boolean} [parameters.hasFractionLabels] Names every tick as a mixed number. Needs a
 *   ruler numbered 0, 1, 2 with at most 8 spaces.
 * @param {boolean} [parameters.isTappable] Letters the objects. Each row is a region whose id is
 *   its letter. Objects must end at least a space before `max`, to leave room for the letter.
 */
export function drawRuler(parameters) {
  const { unit, objects = [], flagValue, hasFractionLabels, isTappable, ...scale } = parameters;
  const rowHeight = isTappable ? MIN_REGION_SIZE : 36;
  const rulerTop = Math.max(1, objects.length) * rowHeight;
  const height = RULER_HEIGHT + (hasFractionLabels ? FRACTION_LABEL_EXTRA_HEIGHT : 0);
  const hasFlag = flagValue !== undefined;
  const rows = objects.map((object, index) => {
    const id = getLetter(index);
    const y = (index + 0.5) * rowHeight;
    const label = isTappable ? `${capitalizeText(object.kind)} ${id}` : `A ${object.kind}`;
    return {
      ...drawObject(object, { scale, y, rulerTop }),
      letter: isTappable && createLabel(id, { x: FIGURE_WIDTH - 14, y, fontSize: 16 }),
      description: describeObject(object, label, scale),
      region: { id, label, x: 0, y: index * rowHeight, width: FIGURE_WIDTH, height: rowHeight },
    };
  });
  const elements = [
    rows.map((row) => row.guides),
    rows.map((row) => [row.shape, row.letter]),
    drawBody({ top: rulerTop, height, scale, unit, hasFractionLabels }),
    hasFlag && drawFlag(getTickX(findTick(scale, flagValue)), rulerTop),
  ];
  return createFigure({
    type: 'measurementScale',
    height: rulerTop + height + 1,
    elements: [createGroup(elements, { strokeWidth: 1.5 })],
    altText: [
      `A ruler marked in ${unit}, ${describeScale(scale)}.`,
      ...rows.map((row) => row.description),
      ...(hasFlag ? [`A flag stands ${describePosition(scale, flagValue)}.`] : []),
    ].join(' '),
    regions: isTappable ? rows.map((row) => row.region) : [],
  });
}
