import { palette } from '../drawing/palette.js';
import { createRect } from '../drawing/svg.js';
import { drawDisc, drawShape, drawStroke, positionParts, stackParts } from './shapes.js';

export const THEME_ICON_SIZE = 72;

/** Keyed by theme id. Each drawing is centered on the origin. */
export const themeIcons = {
  'numbers-operations': stackParts({
    flat: drawShape('M-33-18H3V18H-33Z', palette.orange),
    flatGrid: drawStroke('M-21-18V18M-9-18V18M-33-6H3M-33 6H3'),
    rod: drawShape('M9-18H19V18H9Z', palette.yellow),
    rodGrid: drawStroke('M9-6H19M9 6H19'),
    cube: drawShape('M24 8H34V18H24Z', palette.white),
  }),
  'measurement-data': positionParts(
    { rotation: -30 },
    {
      ruler: createRect({ x: -32, y: -11, width: 64, height: 22, rx: 4, fill: palette.yellow }),
      ticks: drawStroke('M-24-11v11M-16-11v6M-8-11v11M0-11v6M8-11v11M16-11v6M24-11v11'),
    },
  ),
  'graphs-statistics': stackParts({
    shortBar: drawShape('M-26 26V2h14V26Z', palette.teal),
    tallBar: drawShape('M-7 26V-27H7V26Z', palette.yellow),
    mediumBar: drawShape('M12 26V-11H26V26Z', palette.pink),
    axis: drawShape('M-32 26H32'),
  }),
  'fractions-decimals': stackParts({
    threeFourths: drawShape('M-2 2V-24A26 26 0 1 0 24 2Z', palette.purple),
    cuts: drawShape('M-28 2H-2V28'),
    oneFourth: drawShape('M4-4V-30A26 26 0 0 1 30-4Z', palette.yellow),
  }),
  geometry: stackParts({
    circle: drawDisc({ x: 14, y: -12, radius: 14 }, palette.pink),
    triangle: drawShape('M-32 24L-10-26L12 24Z', palette.green),
    square: drawShape('M3-2H29V24H3Z', palette.yellow),
  }),
};
