import { Resvg } from '@resvg/resvg-js';
import { LABEL_FONT_PATH } from './font.js';

/** Renders `svg` as a PNG buffer. Without a `background` color, the PNG is transparent. */
export function rasterizeSvg(svg, { pixelWidth, background }) {
  const renderer = new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles: [LABEL_FONT_PATH], defaultFontFamily: 'Lexend' },
  });
  return renderer.render().asPng();
}
