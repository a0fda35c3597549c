import path from 'node:path';
import { openSync } from 'fontkit';
import { BLANK } from '../../../src/domain/mathText.js';
import { LABEL_FONT_PATH } from '../../drawing/font.js';
import { createTextRule } from '../rule.js';

const BODY_FONT_PATH = path.resolve(
  'node_modules/@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
);
const fonts = [LABEL_FONT_PATH, BODY_FONT_PATH].map((fontPath) => openSync(fontPath));

// The app draws a blank as a box, so it needs no glyph.
const CHARACTERS_WITHOUT_GLYPH = [BLANK, '\n'];

export default createTextRule('font-coverage', ({ text }) =>
  [...new Set(text)]
    .filter((character) => !CHARACTERS_WITHOUT_GLYPH.includes(character))
    .filter(
      (character) => !fonts.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
    )
    .map((character) => `the app's fonts lack "${character}"; write it in words`),
);
