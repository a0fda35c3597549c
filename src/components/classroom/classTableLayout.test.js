import { getClassTableLayout } from './classTableLayout.js';

it.each([
  { windowWidth: 820, textScale: 1, expectedVariant: 'wide' },
  { windowWidth: 820, textScale: 2, expectedVariant: 'compact' },
  { windowWidth: 360, textScale: 1, expectedVariant: 'compact' },
  { windowWidth: 320, textScale: 1, expectedVariant: 'stacked' },
  { windowWidth: 390, textScale: 1.2, expectedVariant: 'stacked' },
])(
  'is $expectedVariant at width $windowWidth and text scale $textScale',
  ({ windowWidth, textScale, expectedVariant }) => {
    expect(getClassTableLayout(windowWidth, textScale).variant).toBe(expectedVariant);
  },
);
