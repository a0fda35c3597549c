import { getPolarPoint } from '../drawing/geometry.js';
import { palette } from '../drawing/palette.js';
import {
  drawDisc,
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawSparkle,
  drawStroke,
  getOvalPath,
  mirrorParts,
  positionParts,
  stackParts,
  transformParts,
} from './shapes.js';

const SYMBOL_COLOR = '#00451a';
const SYMBOL_WIDTH = 3.4;

const drawSymbolStroke = (pathData) => drawStroke(pathData, SYMBOL_COLOR, SYMBOL_WIDTH);

const LEAVES = [
  { degrees: 135, symbol: drawSymbolStroke('M-6 0H6M0-6V6') },
  { degrees: 45, symbol: drawSymbolStroke('M-6 0H6') },
  { degrees: 225, symbol: drawSymbolStroke('M-4.5-4.5l9 9m0-9l-9 9') },
  {
    degrees: 315,
    symbol: [
      drawSymbolStroke('M-6 0H6'),
      [-5.6, 5.6].map((y) => drawDot({ y, radius: 2.1 }, SYMBOL_COLOR)),
    ],
  },
];

function drawLeaf({ degrees, symbol }) {
  const leaf = positionParts(
    { rotation: 90 - degrees },
    {
      blade: drawShape(
        'M0 0L-19-22C-35-42-22-60-9-58Q-3-57 0-51Q3-57 9-58C22-60 35-42 19-22Z',
        palette.green,
      ),
      highlight: drawStroke('M-20-43Q-18-51-12-52', palette.grass, 3),
    },
  );
  return [leaf, transformParts(symbol, getPolarPoint({ x: 0, y: 0 }, 37, degrees))];
}

function drawEye({ x, y }) {
  return [
    drawDot({ x, y, radius: 3.2 }),
    drawDot({ x: x + 1, y: y - 1.1, radius: 1.1 }, palette.white),
  ];
}

function drawClover({ expression, rotation }) {
  return positionParts(
    { y: -5, rotation },
    {
      stem: drawOutlinedStroke('M0 20Q-2 52 11 64', palette.green, 4.5),
      leaves: LEAVES.map(drawLeaf),
      face: drawDisc({ radius: 22 }, palette.lightYellow),
      cheeks: mirrorParts(
        drawFill(getOvalPath({ x: 13.5, y: 4.5, width: 8, height: 5.5 }), palette.pink),
      ),
      expression,
    },
  );
}

/** Keyed by mood. Each drawing fits a square of `MASCOT_SIZE` points around the origin. */
export const mascots = {
  happy: drawClover({
    expression: stackParts({
      eyes: [-8, 8].map((x) => drawEye({ x, y: -3 })),
      smile: drawStroke('M-6 6Q0 13 6 6', palette.ink, 2.6),
    }),
  }),
  cheering: [
    drawClover({
      rotation: -7,
      expression: stackParts({
        eyes: mirrorParts(drawStroke('M4.5-3Q8-9 11.5-3', palette.ink, 2.6)),
        mouth: drawSmallShape('M-7 3H7C7 17-7 17-7 3Z', palette.darkRed),
        tongue: drawFill(getOvalPath({ y: 10.2, width: 7, height: 4.4 }), palette.pink),
      }),
    }),
    drawSparkle({ x: -58, y: -54 }),
    drawSparkle({ x: 59, y: -56, color: palette.pink }),
    drawSparkle({ x: 56, y: 49 }),
    drawSparkle({ x: -53, y: 55, color: palette.blue }),
  ],
  thinking: [
    drawClover({
      rotation: 7,
      expression: stackParts({
        eyes: [-6, 9].map((x) => drawEye({ x, y: -4 })),
        eyebrows: drawStroke('M-10-10.5h6M5-12q4-3 8 0'),
        mouth: drawStroke('M-3 9Q2 11 6 7', palette.ink, 2.6),
      }),
    }),
    drawDisc({ x: 51, y: -51, radius: 2.6 }, palette.white),
    drawDisc({ x: 60, y: -60, radius: 6 }, palette.white),
  ],
};

export const MASCOT_SIZE = 140;
