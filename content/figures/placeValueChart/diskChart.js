import { createRange } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createGroup, createLines, createRect } from '../../drawing/svg.js';
import { createCurvedArrow } from '../parts/curvedArrow.js';
import { createFigure } from '../parts/figure.js';
import { CHART_INSET, drawChartFrame, getPlace, layOutChart } from './chartFrame.js';

const BUNDLE_SIZE = 10;
const CELL_PADDING = 9;
const MAX_DISK_PITCH = 19;
const MIN_FIVE_DISK_WIDTH = 60;
const ARROW_DEPTH = 14;

/** Lines of 5 or 2 disks make ten disks a rectangle, which one ring can enclose. */
function getDiskGrid(columns) {
  const width = Math.min(...columns.map((column) => column.width));
  const disksPerLine = width >= MIN_FIVE_DISK_WIDTH ? 5 : 2;
  const pitch = Math.min(MAX_DISK_PITCH, (width - 8) / disksPerLine);
  return { disksPerLine, pitch, lineHeight: Math.min(MAX_DISK_PITCH, pitch + 4) };
}

/** Lists a cell's disks. `slotIndex` counts grid positions; ten received disks start a new line. */
function listDisks({ count, placeValue, regroupArrows, disksPerLine }) {
  const disks = createRange(count).map((slotIndex) => ({ slotIndex, isReceived: false }));
  const incomingArrow = regroupArrows.find((arrow) => arrow.to === placeValue);
  if (!incomingArrow) return disks;
  if (incomingArrow.from < placeValue) return [...disks, { slotIndex: count, isReceived: true }];
  const firstSlotIndex = Math.ceil(count / disksPerLine) * disksPerLine;
  const receivedDisks = createRange(BUNDLE_SIZE).map((index) => ({
    slotIndex: firstSlotIndex + index,
    isReceived: true,
  }));
  return [...disks, ...receivedDisks];
}

function positionDisk(disk, { centerX, topY, disksPerLine, pitch, lineHeight }) {
  return {
    ...disk,
    x: centerX + ((disk.slotIndex % disksPerLine) - (disksPerLine - 1) / 2) * pitch,
    y: topY + CELL_PADDING + (Math.floor(disk.slotIndex / disksPerLine) + 0.5) * lineHeight,
  };
}

function getTradedDisks(disks, arrow) {
  if (!arrow) return [];
  const tradedCount = arrow.to > arrow.from ? BUNDLE_SIZE : 1;
  if (disks.length < tradedCount) {
    throw new RangeError(
      `regrouping from ${arrow.from} to ${arrow.to} needs ${tradedCount} disks, received ${disks.length}`,
    );
  }
  return tradedCount === 1 ? disks.slice(-1) : disks.slice(0, tradedCount);
}

function drawRing(disks, { pitch, lineHeight }) {
  const x = disks[0].x - pitch / 2 - 1;
  const y = disks[0].y - lineHeight / 2;
  return createRect({
    x,
    y,
    width: disks.at(-1).x + pitch / 2 + 1 - x,
    height: disks.at(-1).y + lineHeight / 2 - y,
    rx: 7,
    fill: palette.lightYellow,
    stroke: palette.darkOrange,
    strokeWidth: 1.5,
  });
}

function drawCell({ column, disks, tradedDisks }, grid) {
  const radius = grid.pitch * 0.38;
  const circles = disks.map(({ x, y, isReceived }) =>
    createCircle({
      cx: x,
      cy: y,
      r: radius,
      fill: isReceived ? palette.yellow : column.period.fill,
    }),
  );
  const slashes = tradedDisks.map(({ x, y }) => [
    { x: x - radius, y: y + radius },
    { x: x + radius, y: y - radius },
  ]);
  return [
    tradedDisks.length > 0 && drawRing(tradedDisks, grid),
    createGroup(circles, { strokeWidth: 1.3 }),
    createLines(slashes, { strokeWidth: 1.8 }),
  ];
}

function layOutRow(counts, { columns, grid, topY, regroupArrows }) {
  const cells = columns.map((column, index) => {
    const { placeValue, centerX } = column;
    const count = counts[index];
    const disks = listDisks({ count, placeValue, regroupArrows, ...grid }).map((disk) =>
      positionDisk(disk, { centerX, topY, ...grid }),
    );
    const outgoingArrow = regroupArrows.find((arrow) => arrow.from === placeValue);
    const tradedDisks = getTradedDisks(disks, outgoingArrow);
    return { column, count, disks, tradedDisks };
  });
  const lastDiskY = Math.max(...cells.flatMap((cell) => cell.disks.map((disk) => disk.y)));
  return { cells, bottomY: lastDiskY + grid.lineHeight / 2 + CELL_PADDING };
}

function drawRegroupArrow({ from, to }, columns, bottomY) {
  const [startX, endX] = [from, to].map(
    (placeValue) => columns.find((column) => column.placeValue === placeValue).centerX,
  );
  const inset = Math.sign(endX - startX) * 5;
  return createCurvedArrow({
    startX: startX + inset,
    endX: endX - inset,
    y: bottomY + 4,
    rise: -ARROW_DEPTH,
  });
}

function describeCell({ column, count }) {
  return `${column.name}: ${count === 0 ? 'no disks' : formatCount(count, 'disk')}.`;
}

function describeRegroupArrow({ from, to }) {
  const [fromName, toName] = [from, to].map((placeValue) =>
    getPlace(placeValue).name.toLowerCase(),
  );
  return to > from
    ? `10 disks in the ${fromName} are traded for 1 more disk in the ${toName}.`
    : `1 disk in the ${fromName} is traded for 10 more disks in the ${toName}.`;
}

function describeChart(rows, regroupArrows) {
  return [
    'A place value chart with disks.',
    rows.map((row) => row.cells.map(describeCell).join(' ')).join(' Next row. '),
    ...regroupArrows.map(describeRegroupArrow),
  ].join(' ');
}

/**
 * Draws amounts as disks in a place value chart.
 * @param {object} parameters
 * @param {number[]} parameters.placeValues The columns, greatest first, such as `[100, 10, 1]`.
 * @param {number[][]} parameters.rows The disk count of each column, before any regrouping. A count
 *   may exceed 9. Use one row per addend or per equal group.
 * @param {Array<{ from: number, to: number }>} [parameters.regroupArrows] Trades between adjacent place
 *   values, for a one-row chart. The traded disks (ten, or one) are ringed and crossed out, and
 *   the disks received are added in yellow. Trades may chain, as in subtraction across zeros.
 */
export function drawPlaceValueDisks({ placeValues, rows, regroupArrows = [] }) {
  const layout = layOutChart(placeValues.map(getPlace));
  const { columns } = layout;
  const grid = getDiskGrid(columns);
  const rowLayouts = [];
  for (const counts of rows) {
    const topY = rowLayouts.at(-1)?.bottomY ?? layout.bodyY;
    rowLayouts.push(layOutRow(counts, { columns, grid, topY, regroupArrows }));
  }
  const rowBottomYs = rowLayouts.map((row) => row.bottomY);
  const bottomY = rowBottomYs.at(-1);
  return createFigure({
    type: 'placeValueChart',
    height: bottomY + CHART_INSET + (regroupArrows.length > 0 ? ARROW_DEPTH + 5 : 0),
    elements: [
      drawChartFrame(layout, rowBottomYs),
      rowLayouts.map((row) => row.cells.map((cell) => drawCell(cell, grid))),
      regroupArrows.map((arrow) => drawRegroupArrow(arrow, columns, bottomY)),
    ],
    altText: describeChart(rowLayouts, regroupArrows),
  });
}
