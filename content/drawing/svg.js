// SVG elements as plain objects. Attribute names are camelCase, and coordinates are in points.
// Elements inherit an ink outline with round joins and no fill from the root.
import { palette } from './palette.js';

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Rounds to 0.01 pt. A non-finite value would crash react-native-svg on Android. */
export function roundCoordinate(value) {
  if (!Number.isFinite(value)) {
    throw new RangeError(`coordinate must be finite, received ${value}`);
  }
  return Math.round(value * 100) / 100;
}

/** `children` holds elements or text. Nested arrays are flattened and falsy entries dropped. */
export function createElement(tag, attributes, children = []) {
  return { tag, attributes, children: children.flat(Infinity).filter(Boolean) };
}

export const createRect = (attributes) => createElement('rect', attributes);
export const createCircle = (attributes) => createElement('circle', attributes);
export const createGroup = (children, attributes = {}) => createElement('g', attributes, children);

export function createPath(pathData, attributes) {
  if (/NaN|Infinity|undefined/.test(pathData)) {
    throw new RangeError(`pathData must hold finite numbers, received ${pathData}`);
  }
  const d = pathData.replace(/\d+\.\d{3,}(e-\d+)?/g, (value) => roundCoordinate(Number(value)));
  return createElement('path', { d, ...attributes });
}

function formatPoints(points) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Draws an open line through `points`, each an `{ x, y }`. */
export function createLine(points, attributes) {
  return createPath(formatPoints(points), attributes);
}

/** Draws many open lines as one element, which keeps grids and tick marks small. */
export function createLines(pointLists, attributes) {
  return pointLists.length > 0 && createPath(pointLists.map(formatPoints).join(''), attributes);
}

export function createPolygon(points, attributes) {
  return createPath(`${formatPoints(points)}Z`, attributes);
}

function serializeAttribute([name, value]) {
  const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return ` ${kebabCaseName}="${typeof value === 'number' ? roundCoordinate(value) : value}"`;
}

function serializeNode(node) {
  if (typeof node === 'string') return node.replace(/[&<>]/g, (symbol) => XML_ENTITIES[symbol]);
  const attributes = Object.entries(node.attributes)
    .filter(([, value]) => value !== undefined)
    .map(serializeAttribute)
    .join('');
  if (node.children.length === 0) return `<${node.tag}${attributes}/>`;
  return `<${node.tag}${attributes}>${node.children.map(serializeNode).join('')}</${node.tag}>`;
}

export function serializeSvg({ width, height, elements, strokeWidth }) {
  const root = createGroup(elements, {
    fill: 'none',
    stroke: palette.ink,
    strokeWidth,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${serializeNode(root)}</svg>`;
}
