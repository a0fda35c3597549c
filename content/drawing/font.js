import path from 'node:path';
import { openSync } from 'fontkit';

/** The name under which the app loads the font, so that tap figures find it on a phone. */
export const LABEL_FONT_FAMILY = 'Lexend_500Medium';

/** Resolved from the repository root, where npm runs every script. */
export const LABEL_FONT_PATH = path.resolve(
  'node_modules/@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf',
);

const font = openSync(LABEL_FONT_PATH);

/** Returns the advance width of `text` in points. Throws when the font lacks a character. */
export function measureText(text, fontSize) {
  const missing = [...text].find((symbol) => !font.hasGlyphForCodePoint(symbol.codePointAt(0)));
  if (missing) throw new RangeError(`label font has no glyph for "${missing}" in text "${text}"`);
  return (font.layout(text).advanceWidth / font.unitsPerEm) * fontSize;
}
