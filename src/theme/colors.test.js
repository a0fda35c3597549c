import { colors, themeColors } from './colors.js';

const MIN_TEXT_CONTRAST = 4.5;

// The formulas and constants are those of WCAG 2's relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[\da-f]{2}/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor) {
  const luminances = [textColor, backgroundColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastNames(color, otherNames) {
  return otherNames.filter((name) => getContrast(color, colors[name]) < MIN_TEXT_CONTRAST);
}

const LIGHT_SURFACE_NAMES = [
  'background',
  'card',
  'layer1',
  'layer2',
  'layer3',
  'layer4',
  'selectionTint',
  'successTint',
  'errorTint',
  'clueTint',
];

it('computes the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

it.each(['text', 'mutedText', 'primary', 'selection', 'success', 'error'])(
  '%s has a contrast of 4.5 on every light surface',
  (name) => {
    expect(findLowContrastNames(colors[name], LIGHT_SURFACE_NAMES)).toEqual([]);
  },
);

it('inverseText has a contrast of 4.5 on every dark surface', () => {
  expect(
    findLowContrastNames(colors.inverseText, ['primary', 'selection', 'success', 'error', 'board']),
  ).toEqual([]);
});

it('every chalk has a contrast of 4.5 on the board', () => {
  expect(findLowContrastNames(colors.board, ['whiteChalk', 'yellowChalk', 'blueChalk'])).toEqual(
    [],
  );
});

describe.each(Object.entries(themeColors))('the theme %s', (_themeId, { main, tint }) => {
  it('has a main color with a contrast of 4.5 on every light surface', () => {
    expect(findLowContrastNames(main, LIGHT_SURFACE_NAMES)).toEqual([]);
  });

  it.each([main, colors.text, colors.mutedText])(
    'has a tint with a contrast of 4.5 under %s',
    (textColor) => {
      expect(getContrast(textColor, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
