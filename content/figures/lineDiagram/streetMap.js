import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { normalizeDegrees } from '../../geometry/angles.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';

const MAP_HEIGHT = 250;
const SIGN_HEIGHT = 22;
const DEGREES_PER_HOUR = 30;

/** Describes a direction as a position on a clock face, which needs no degree measure. */
function describeClockDirection(degrees) {
  const hour = normalizeDegrees(90 - degrees, 180) / DEGREES_PER_HOUR;
  const earlierHour = Math.floor(hour) || 12;
  if (Number.isInteger(hour)) return `toward ${earlierHour} o’clock`;
  return `between ${earlierHour} and ${Math.ceil(hour)} o’clock`;
}

function layOutStreet({ name, sign, degrees }) {
  const center = { x: FIGURE_WIDTH / 2 + sign.x, y: MAP_HEIGHT / 2 + sign.y };
  const width = Math.max(measureLabel(name).width + 10, MIN_REGION_SIZE);
  const x = center.x - width / 2;
  const signBox = { x, y: center.y - SIGN_HEIGHT / 2, width, height: SIGN_HEIGHT };
  return {
    // Both ends lie outside the viewBox, which clips the road at the edge of the map.
    road: [-1, 1].map((direction) =>
      getPolarPoint(center, direction * 1.5 * FIGURE_WIDTH, degrees),
    ),
    signElements: [
      createRect({ ...signBox, rx: 5, fill: palette.white, stroke: palette.darkGreen }),
      createLabel(name, center),
    ],
    region: {
      id: name,
      label: `${name} Street`,
      x,
      y: center.y - MIN_REGION_SIZE / 2,
      width,
      height: MIN_REGION_SIZE,
    },
  };
}

/**
 * Draws straight streets across a 288 × 250 map.
 * @param {Array<{ name: string, sign: { x, y }, degrees: number, isTarget?: boolean }>} streets
 *   A street runs in the direction `degrees` through its name sign, which is at `sign` points from
 *   the center of the map. With `isTarget`, the sign is a tap region whose id is `name`.
 */
export function drawStreetMap(streets) {
  const layouts = streets.map(layOutStreet);
  const roads = layouts.map((layout) => layout.road);
  const descriptions = streets.map(
    ({ name, degrees }) => `${name} Street points ${describeClockDirection(degrees)}.`,
  );
  return createFigure({
    type: 'lineDiagram',
    height: MAP_HEIGHT,
    elements: [
      createRect({
        width: FIGURE_WIDTH,
        height: MAP_HEIGHT,
        fill: palette.lightGreen,
        stroke: 'none',
      }),
      createLines(roads, { strokeWidth: 14 }),
      createLines(roads, { strokeWidth: 11, stroke: palette.gray }),
      createLines(roads, { strokeWidth: 1.2, stroke: palette.white, strokeDasharray: '5 6' }),
      createRect({ x: 1, y: 1, width: FIGURE_WIDTH - 2, height: MAP_HEIGHT - 2 }),
      layouts.map((layout) => layout.signElements),
    ],
    altText: ['A map of straight streets.', ...descriptions].join(' '),
    regions: layouts.filter((_, index) => streets[index].isTarget).map((layout) => layout.region),
  });
}
