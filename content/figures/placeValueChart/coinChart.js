import { createRange } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { createFigure } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { CHART_INSET, drawChartFrame, getPlace, layOutChart } from './chartFrame.js';

const CELL_PADDING = 5;
const LINE_HEIGHT = 35;
const PIECE_GAP = 3;

const BILL = { text: '$1', width: 34, height: 22, cornerRadius: 2, fill: palette.grass };
const DIME = { text: '10¢', width: 31, height: 31, cornerRadius: 16, fill: palette.gray };
const PENNY = { text: '1¢', width: 29, height: 29, cornerRadius: 15, fill: palette.orange };

const MONEY_PLACES = [
  { ...getPlace(1), name: 'Dollars', piece: BILL, piecesPerLine: 2, minWidth: 80 },
  { ...getPlace(0.1), name: 'Dimes', piece: DIME, piecesPerLine: 3, minWidth: 106 },
  { ...getPlace(0.01), name: 'Pennies', piece: PENNY, piecesPerLine: 3, minWidth: 100 },
];

function drawPiece({ piece, piecesPerLine, centerX }, index, topY) {
  const { text, width, height, cornerRadius, fill } = piece;
  const x = centerX + ((index % piecesPerLine) - (piecesPerLine - 1) / 2) * (width + PIECE_GAP);
  const y = topY + (Math.floor(index / piecesPerLine) + 0.5) * LINE_HEIGHT;
  const box = { x: x - width / 2, y: y - height / 2, width, height };
  return [
    createRect({ ...box, rx: cornerRadius, fill, strokeWidth: 1.3 }),
    createLabel(text, { x, y }),
  ];
}

/**
 * Draws money in a chart with the columns Dollars, Dimes and Pennies.
 * @param {{ dollarCount?: number, dimeCount?: number, pennyCount?: number }} counts Each 0 to 15.
 */
export function drawPlaceValueCoins({ dollarCount = 0, dimeCount = 0, pennyCount = 0 }) {
  const counts = [dollarCount, dimeCount, pennyCount];
  const layout = layOutChart(MONEY_PLACES);
  const lineCounts = counts.map((count, index) =>
    Math.ceil(count / MONEY_PLACES[index].piecesPerLine),
  );
  const topY = layout.bodyY + CELL_PADDING;
  const bottomY = topY + Math.max(...lineCounts) * LINE_HEIGHT + CELL_PADDING;
  const bills = formatCount(dollarCount, 'dollar bill');
  const dimes = formatCount(dimeCount, 'dime');
  const pennies = formatCount(pennyCount, 'penny', 'pennies');
  return createFigure({
    type: 'placeValueChart',
    height: bottomY + CHART_INSET,
    elements: [
      drawChartFrame(layout, [bottomY]),
      layout.columns.map((column, columnIndex) =>
        createRange(counts[columnIndex]).map((index) => drawPiece(column, index, topY)),
      ),
    ],
    altText: `A money chart with ${bills}, ${dimes} and ${pennies}.`,
  });
}
