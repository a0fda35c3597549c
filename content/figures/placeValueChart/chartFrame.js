import { groupBy, sumBy } from '../../../src/domain/collections.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createGroup, createLines, createRect, roundCoordinate } from '../../drawing/svg.js';
import { FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';

const MILLIONS = { name: 'Millions', tint: palette.lightPurple, fill: palette.purple };
const THOUSANDS = { name: 'Thousands', tint: palette.lightOrange, fill: palette.brightOrange };
const ONES = { name: 'Ones', tint: palette.lightBlue, fill: palette.blue };
const DECIMALS = { name: 'Parts of one', tint: palette.lightTeal, fill: palette.teal };

export const PLACES = [
  { placeValue: 1_000_000, name: 'Millions', period: MILLIONS },
  { placeValue: 100_000, name: 'Hundred thousands', period: THOUSANDS },
  { placeValue: 10_000, name: 'Ten thousands', period: THOUSANDS },
  { placeValue: 1000, name: 'Thousands', period: THOUSANDS },
  { placeValue: 100, name: 'Hundreds', period: ONES },
  { placeValue: 10, name: 'Tens', period: ONES },
  { placeValue: 1, name: 'Ones', period: ONES },
  { placeValue: 0.1, name: 'Tenths', period: DECIMALS },
  { placeValue: 0.01, name: 'Hundredths', period: DECIMALS },
];

export const CHART_INSET = 1;
const CHART_WIDTH = FIGURE_WIDTH - 2 * CHART_INSET;
const HEADER_HEIGHT = 28;
const ROTATED_HEADER_HEIGHT = 92;
const NAME_PADDING = 8;
const NAME_LINE_HEIGHT = 15;
const MAX_UPRIGHT_NAME_COUNT = 4;
const MIN_NAMED_COLUMN_WIDTH = 66;

export function getPlace(placeValue) {
  const place = PLACES.find((candidate) => candidate.placeValue === placeValue);
  if (!place) {
    throw new RangeError(
      `placeValue must be a power of ten from 0.01 to 1000000, received ${placeValue}`,
    );
  }
  return place;
}

function getColumnWeight(place, hasUprightNames) {
  if (!hasUprightNames) return 1;
  const nameWidth = measureLabel(place.name).width + NAME_PADDING;
  return Math.max(nameWidth, place.minWidth ?? MIN_NAMED_COLUMN_WIDTH);
}

/** Returns `{ columns, header, hasRotatedNames, bodyY }`. A column is a place with its position. */
export function layOutChart(places, header = 'names') {
  const hasRotatedNames = header === 'names' && places.length > MAX_UPRIGHT_NAME_COUNT;
  const weights = places.map((place) =>
    getColumnWeight(place, header === 'names' && !hasRotatedNames),
  );
  const scale = CHART_WIDTH / sumBy(weights);
  const columns = places.map((place, index) => {
    const x = CHART_INSET + sumBy(weights.slice(0, index)) * scale;
    const width = weights[index] * scale;
    return { ...place, letter: getLetter(index), x, width, centerX: x + width / 2 };
  });
  const bodyY = CHART_INSET + (hasRotatedNames ? ROTATED_HEADER_HEIGHT : HEADER_HEIGHT);
  return { columns, header, hasRotatedNames, bodyY };
}

function drawRotatedName({ name, centerX }, bodyY) {
  const words = name.split(' ');
  const y = bodyY - NAME_PADDING;
  return words.map((word, index) => {
    const x = roundCoordinate(centerX + (index - (words.length - 1) / 2) * NAME_LINE_HEIGHT);
    const label = createLabel(word, { x, y, anchor: 'start' });
    const { width, height } = label.labelBox;
    return {
      ...createGroup([label], { transform: `rotate(-90 ${x} ${y})` }),
      labelBox: { text: word, x: x - height / 2, y: y - width, width: height, height: width },
    };
  });
}

function getPeriodBands(columns) {
  return [...groupBy(columns, (column) => column.period)].map(([period, periodColumns]) => ({
    ...period,
    x: periodColumns[0].x,
    width: sumBy(periodColumns, (column) => column.width),
  }));
}

function drawHeaderLabels({ columns, header, hasRotatedNames, bodyY }) {
  const y = (CHART_INSET + bodyY) / 2;
  if (hasRotatedNames) return columns.map((column) => drawRotatedName(column, bodyY));
  if (header === 'periods') {
    return getPeriodBands(columns).map(({ name, x, width }) =>
      createLabel(name, { x: x + width / 2, y }),
    );
  }
  return columns.map(({ name, letter, centerX }) =>
    createLabel(header === 'letters' ? letter : name, { x: centerX, y }),
  );
}

/** Draws the header and the grid. `rowBottomYs` holds the lower edge of each row. */
export function drawChartFrame(layout, rowBottomYs) {
  const { columns, header, bodyY } = layout;
  const bottomY = rowBottomYs.at(-1);
  const box = { x: CHART_INSET, y: CHART_INSET, width: CHART_WIDTH, height: bottomY - CHART_INSET };
  const columnLines = columns.slice(1).map(({ x, period }, index) => [
    { x, y: header === 'periods' && period === columns[index].period ? bodyY : CHART_INSET },
    { x, y: bottomY },
  ]);
  const rowLines = [bodyY, ...rowBottomYs.slice(0, -1)].map((y) => [
    { x: box.x, y },
    { x: box.x + box.width, y },
  ]);
  return [
    createRect({ ...box, fill: palette.white, stroke: 'none' }),
    getPeriodBands(columns).map(({ x, width, tint }) =>
      createRect({ x, y: box.y, width, height: bodyY - box.y, fill: tint, stroke: 'none' }),
    ),
    createLines([...columnLines, ...rowLines], { strokeWidth: 1 }),
    createRect(box),
    drawHeaderLabels(layout),
  ];
}
