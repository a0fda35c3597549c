import { formatCount } from '../../../authoring/index.js';
import { createMirroredOutline } from '../../../geometry/outlines.js';
import { getDiagonal, getSymmetryAxes } from '../../../geometry/polygons.js';
import { SHAPES } from '../shared/shapes.js';

/** The right half of each design, from top to bottom. */
const HALF_OUTLINES = {
  arrow: [
    { x: 0, y: -3 },
    { x: 3, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 3 },
  ],
  house: [
    { x: 0, y: -3 },
    { x: 2, y: -1.5 },
    { x: 2, y: 3 },
  ],
  letterT: [
    { x: 2.5, y: -3 },
    { x: 2.5, y: -1.4 },
    { x: 0.8, y: -1.4 },
    { x: 0.8, y: 3 },
  ],
  butterfly: [
    { x: 0, y: -0.6 },
    { x: 1.2, y: -2.3 },
    { x: 2.8, y: -3.2 },
    { x: 4.2, y: -3.2 },
    { x: 4.4, y: -1.9 },
    { x: 3.6, y: -0.2 },
    { x: 2, y: 0.6 },
    { x: 2.7, y: 1.5 },
    { x: 2.4, y: 2.7 },
    { x: 1.2, y: 2.9 },
    { x: 0, y: 1.5 },
  ],
};

/** Figure parameters of upright shapes. Each `description` suits both alt text and explanations. */
export const FIGURES = {
  arrow: { vertices: createMirroredOutline(HALF_OUTLINES.arrow), description: 'an arrow' },
  house: { vertices: createMirroredOutline(HALF_OUTLINES.house), description: 'a house shape' },
  letterT: { vertices: createMirroredOutline(HALF_OUTLINES.letterT), description: 'a letter T' },
  butterfly: {
    vertices: createMirroredOutline(HALF_OUTLINES.butterfly),
    description: 'a butterfly',
  },
  kite: { vertices: SHAPES.kite, description: 'a kite' },
  square: { vertices: SHAPES.square, description: 'a square' },
  rectangle: { vertices: SHAPES.rectangle, description: 'a long rectangle' },
  rhombus: { vertices: SHAPES.rhombus, description: 'a slanted shape with four equal sides' },
  parallelogram: { vertices: SHAPES.parallelogram, description: 'a long, slanted parallelogram' },
  rightTrapezoid: {
    vertices: SHAPES.rightTrapezoid,
    description: 'a shape with four unequal sides',
  },
  scaleneTriangle: {
    vertices: SHAPES.rightTriangle,
    description: 'a triangle with no equal sides',
  },
  equilateralTriangle: {
    vertices: SHAPES.equilateralTriangle,
    description: 'a triangle with all sides equal',
  },
  pentagon: { vertices: SHAPES.pentagon, description: 'a pentagon with equal sides and angles' },
  hexagon: { vertices: SHAPES.hexagon, description: 'a hexagon with equal sides and angles' },
};

/** Adds a dashed line between opposite corners of a four-sided figure. */
export function addDiagonal({ vertices, description }) {
  return {
    vertices,
    foldLines: [getDiagonal(vertices, 0)],
    description: `${description} with a dashed line from corner to corner`,
  };
}

/** Adds every line of symmetry to a figure. */
export function addSymmetryAxes({ vertices, description }) {
  const foldLines = getSymmetryAxes(vertices);
  return {
    vertices,
    foldLines,
    description: `${description}, with ${formatCount(foldLines.length, 'dashed line')} through its middle`,
  };
}
