const STRAIGHT_PATH_PATTERN = /<path d="M([-\d.]+) ([-\d.]+)L([-\d.]+) ([-\d.]+)"([^>]*)>/g;

/** Returns the direction, in whole degrees, of each two-point path that has `attributeText`. */
export function measurePathDirections(svg, attributeText) {
  return [...svg.matchAll(STRAIGHT_PATH_PATTERN)]
    .filter((match) => match.at(-1).includes(attributeText))
    .map(([, startX, startY, endX, endY]) => {
      const degrees = (Math.atan2(startY - endY, endX - startX) * 180) / Math.PI;
      return Math.round(degrees + 360) % 360;
    });
}

export function measureRayDirections(svg) {
  return measurePathDirections(svg, 'stroke-width="2.5"');
}
