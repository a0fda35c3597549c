import { FIGURE_WIDTH } from './figure.js';

const STACK_GAP = 12;

function nestSvg({ svg, width, height }, y) {
  return svg.replace('<svg ', `<svg y="${y}" width="${width}" height="${height}" `);
}

/** Joins two figures into one display-only picture, which takes the type of `upper`. */
export function stackFigures(upper, lower) {
  const lowerY = upper.height + STACK_GAP;
  const height = lowerY + lower.height;
  const content = nestSvg(upper, 0) + nestSvg(lower, lowerY);
  return {
    ...upper,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FIGURE_WIDTH} ${height}">${content}</svg>`,
    height,
    altText: `${upper.altText} ${lower.altText}`,
    regions: [],
  };
}
