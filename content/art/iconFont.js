import { readFile } from 'node:fs/promises';
import { create as createFont } from 'fontkit';
import subsetFont from 'subset-font';

// Google's Material Icons, under the Apache License 2.0.
const SOURCE_FONT_PATH = 'node_modules/material-icons/iconfont/material-icons.woff2';

const ICON_NAMES = [
  'add',
  'arrow-back',
  'backspace',
  'bar-chart',
  'block',
  'calculate',
  'cancel',
  'chat',
  'check',
  'check-box',
  'check-box-outline-blank',
  'check-circle',
  'chevron-right',
  'close',
  'contrast',
  'delete-outline',
  'edit',
  'error-outline',
  'expand-less',
  'expand-more',
  'explore',
  'fact-check',
  'file-download',
  'file-upload',
  'gesture',
  'group-add',
  'home',
  'import-export',
  'info-outline',
  'lightbulb-outline',
  'lock',
  'lock-open',
  'menu',
  'menu-book',
  'outlined-flag',
  'people',
  'pin',
  'play-circle',
  'print',
  'privacy-tip',
  'radio-button-checked',
  'radio-button-unchecked',
  'replay',
  'schedule',
  'settings',
  'share',
  'shuffle',
  'skip-next',
  'star',
  'star-border',
  'stop',
  'storefront',
  'swap-vert',
  'sync',
  'table-chart',
  'undo',
  'volume-up',
  'warning-amber',
  'zoom-in',
  'zoom-out',
];

// The font has a ligature for each icon's name.
function getCodePoint(font, name) {
  const { glyphs } = font.layout(name.replaceAll('-', '_'));
  if (glyphs.length !== 1) throw new RangeError(`name must be a Material icon, received "${name}"`);
  return font.stringsForGlyph(glyphs[0].id)[0].codePointAt(0);
}

/** Returns a TrueType font of only the icons in use. The whole font would add 350 kB to the app. */
export async function buildIconFont() {
  const sourceBytes = await readFile(SOURCE_FONT_PATH);
  const font = createFont(sourceBytes);
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, getCodePoint(font, name)]));
  const text = String.fromCodePoint(...Object.values(glyphMap));
  return { glyphMap, fontBytes: await subsetFont(sourceBytes, text, { targetFormat: 'sfnt' }) };
}
