import sharp from 'sharp';
import { palette } from '../drawing/palette.js';
import { rasterizeSvg } from '../drawing/rasterize.js';

const PIXELS_PER_POINT = 3;
// Without antialiasing, a picture holds only its exact palette colors. Lossless WebP then takes
// about half the bytes of an antialiased picture quantized to 16 colors.
const ALIASING_ATTRIBUTES = 'shape-rendering="crispEdges" text-rendering="optimizeSpeed"';

/** Encodes a picture as lossless WebP on white. */
export function encodePicture({ svg, width }) {
  const png = rasterizeSvg(svg.replace('<svg', `<svg ${ALIASING_ATTRIBUTES}`), {
    pixelWidth: width * PIXELS_PER_POINT,
    background: palette.white,
  });
  return sharp(png).removeAlpha().webp({ lossless: true, effort: 6 }).toBuffer();
}
