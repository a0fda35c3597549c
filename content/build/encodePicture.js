import sharp from 'sharp';
import { palette } from '../drawing/palette.js';
import { rasterizeSvg } from '../drawing/rasterize.js';

const PIXELS_PER_POINT = 2.5;

/** Encodes a picture as WebP on white. */
export async function encodePicture({ type, svg, width }) {
  const png = rasterizeSvg(svg, {
    pixelWidth: width * PIXELS_PER_POINT,
    background: palette.white,
  });
  const colors = type === 'illustration' ? 256 : 16;
  const quantizedPng = await sharp(png).png({ palette: true, colors, dither: 0 }).toBuffer();
  return sharp(quantizedPng).webp({ lossless: true, effort: 6 }).toBuffer();
}
