import { createRange } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { listIntegers } from '../../authoring/lists.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createLine, createLines } from '../../drawing/svg.js';
import { createDot, createSector } from '../parts/geometryMarks.js';
import { createLabel, measureLabel } from '../parts/label.js';

// A position on the dial is measured in minute marks, clockwise from the 12.
const MARK_COUNT = 60;
const MARKS_PER_NUMERAL = 5;
const DEGREES_PER_MARK = 6;

// Distances from the rim, in points, that clear the numerals. The sector also passes the inner
// corner of the 10, which is nearer to the center than any other numeral.
const MINUTE_HAND_INSET = 28;
const SECTOR_INSET = 31;

function getDialDegrees(position) {
  return 90 - position * DEGREES_PER_MARK;
}

function getDialPoint(center, distance, position) {
  return getPolarPoint(center, distance, getDialDegrees(position));
}

function getHandPositions(time) {
  return { hour: (time / 12) % MARK_COUNT, minute: time % MARK_COUNT };
}

/** Returns the last numeral at or before `position`. */
function getNumeral(position) {
  return Math.floor(position / MARKS_PER_NUMERAL) % 12 || 12;
}

/** Returns the `{ start, span }` of the clockwise sector to shade, or null. */
function getShadedSector({ time, elapsedMinutes, isAngleShaded }) {
  const { hour, minute } = getHandPositions(time);
  if (elapsedMinutes) return { start: (time - elapsedMinutes) % MARK_COUNT, span: elapsedMinutes };
  if (!isAngleShaded) return null;
  const span = (hour - minute + MARK_COUNT) % MARK_COUNT;
  return span <= MARK_COUNT / 2
    ? { start: minute, span }
    : { start: hour, span: MARK_COUNT - span };
}

function drawSector({ start, span }, center, radius) {
  const style = { fill: palette.lightOrange, stroke: palette.brightOrange, strokeWidth: 1.5 };
  if (span === MARK_COUNT) return createCircle({ cx: center.x, cy: center.y, r: radius, ...style });
  const startDegrees = getDialDegrees(start + span);
  return createSector(
    { vertex: center, startDegrees, degrees: span * DEGREES_PER_MARK },
    radius,
    style,
  );
}

function drawMarks({ center, radius, hasMinuteMarks }) {
  const positions = createRange(MARK_COUNT);
  const numeralPositions = positions.filter((position) => position % MARKS_PER_NUMERAL === 0);
  const getMark = (position, length) =>
    [radius, radius - length].map((distance) => getDialPoint(center, distance, position));
  return [
    hasMinuteMarks &&
      createLines(
        positions.map((position) => getMark(position, 4)),
        { strokeWidth: 0.8 },
      ),
    createLines(numeralPositions.map((position) => getMark(position, 5))),
  ];
}

function drawNumerals({ center, radius }) {
  const numerals = listIntegers(1, 12);
  return numerals.map((numeral) => {
    const getInsetPoint = (inset) =>
      getDialPoint(center, radius - inset, numeral * MARKS_PER_NUMERAL);
    // A two-digit numeral is wider, so it moves further from its mark.
    const { x } = getInsetPoint(10 + measureLabel(numeral).width / 2);
    return createLabel(numeral, { x, y: getInsetPoint(14).y });
  });
}

/** Returns the elements of `clock` on `dial`, a `{ center, radius, hasMinuteMarks }`. */
export function drawFace(clock, dial) {
  const { center, radius } = dial;
  const { hour, minute } = getHandPositions(clock.time);
  const sector = getShadedSector(clock);
  const minuteHandLength = radius - MINUTE_HAND_INSET;
  const drawHand = (position, length, style) =>
    createLine([center, getDialPoint(center, length, position)], style);
  return [
    createCircle({ cx: center.x, cy: center.y, r: radius, fill: palette.white, strokeWidth: 3 }),
    sector && drawSector(sector, center, radius - SECTOR_INSET),
    drawMarks(dial),
    drawNumerals(dial),
    drawHand(hour, minuteHandLength * 0.62, { strokeWidth: 4.5 }),
    drawHand(minute, minuteHandLength, { stroke: palette.darkBlue, strokeWidth: 2.5 }),
    createDot(center),
  ];
}

function describeHourPosition(position) {
  const numeral = getNumeral(position);
  if (position % MARKS_PER_NUMERAL === 0) return `at the ${numeral}`;
  return `between the ${numeral} and the ${getNumeral(position + MARKS_PER_NUMERAL)}`;
}

function describeMinutePosition(position) {
  const markCount = position % MARKS_PER_NUMERAL;
  const relation = markCount === 0 ? 'at' : `${formatCount(markCount, 'mark')} past`;
  return `${relation} the ${getNumeral(position)}`;
}

/** Describes the hands and the shading, and leaves the time for the child to read. */
export function describeFace(clock) {
  const { hour, minute } = getHandPositions(clock.time);
  const hands = `the hour hand is ${describeHourPosition(hour)}, and the minute hand is ${describeMinutePosition(minute)}`;
  if (clock.isAngleShaded) return `${hands}. The angle between the hands is shaded`;
  if (!clock.elapsedMinutes) return hands;
  return `${hands}. Shading starts ${describeMinutePosition(getShadedSector(clock).start)} and goes clockwise around to the minute hand`;
}
