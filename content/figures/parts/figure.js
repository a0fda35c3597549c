import { LABEL_FONT_FAMILY } from '../../drawing/font.js';
import { doBoxesOverlap, isBoxInside } from '../../drawing/geometry.js';
import { createGroup, roundCoordinate, serializeSvg } from '../../drawing/svg.js';

/** The content width of a 320 pt screen. */
export const FIGURE_WIDTH = 288;
export const MIN_REGION_SIZE = 44;

function collectLabelBoxes(element) {
  if (element.labelBox) return element.labelBox.width > 0 ? [element.labelBox] : [];
  return element.children.flatMap(collectLabelBoxes);
}

function assertBoxesFit(boxes, size, describeBox) {
  boxes.forEach((box, index) => {
    if (!isBoxInside(box, size)) {
      throw new RangeError(`${describeBox(box)} exceeds the ${size.width} × ${size.height} figure`);
    }
    const overlappingBox = boxes.slice(index + 1).find((other) => doBoxesOverlap(box, other));
    if (overlappingBox) {
      throw new RangeError(`${describeBox(box)} overlaps ${describeBox(overlappingBox)}`);
    }
  });
}

function normalizeRegion({ id, label, x, y, width, height }) {
  const region = {
    id: String(id),
    label,
    x: roundCoordinate(x),
    y: roundCoordinate(y),
    width: roundCoordinate(width),
    height: roundCoordinate(height),
  };
  if (Math.min(region.width, region.height) < MIN_REGION_SIZE) {
    throw new RangeError(
      `region "${id}" must be at least ${MIN_REGION_SIZE} pt each way, received ${width} × ${height}`,
    );
  }
  return region;
}

/**
 * Assembles the value that every figure type returns. Throws when labels or regions overlap or
 * leave the figure, so a faulty layout cannot reach the question bank.
 * @param {object} figure
 * @param {string} figure.type The figure type, such as `numberLine`.
 * @param {string} figure.altText The data that a sighted child gets, in math text, without the answer.
 * @param {Array<{ id, label, x, y, width, height }>} [figure.regions] Tap targets. `label` is read by
 *   screen readers and shown as the child's answer, so it describes the target without judging it.
 * @returns {{ type, svg, width, height, altText, regions }}
 */
export function createFigure({ type, height, elements, altText, regions = [] }) {
  const size = { width: FIGURE_WIDTH, height: Math.ceil(height) };
  const root = createGroup(elements, { fontFamily: LABEL_FONT_FAMILY, textAnchor: 'middle' });
  assertBoxesFit(collectLabelBoxes(root), size, (box) => `${type} label "${box.text}"`);
  assertBoxesFit(regions, size, (region) => `${type} region "${region.id}"`);
  const svg = serializeSvg({ ...size, elements: [root], strokeWidth: 2 });
  return { type, svg, ...size, altText, regions: regions.map(normalizeRegion) };
}
