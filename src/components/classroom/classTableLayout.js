// Widths are in points at a text scale of 1. A wide column fits "Measurement", a compact one "100%".
const TABLE_LAYOUTS = [
  { variant: 'wide', minWindowWidth: 740, columnWidth: 98 },
  { variant: 'compact', minWindowWidth: 360, columnWidth: 43 },
];

/** @returns {{ variant: 'wide' | 'compact' | 'stacked', columnWidth?: number }} */
export function getClassTableLayout(windowWidth, textScale) {
  const layout = TABLE_LAYOUTS.find(
    ({ minWindowWidth }) => windowWidth >= minWindowWidth * textScale,
  );
  if (!layout) return { variant: 'stacked' };
  return { variant: layout.variant, columnWidth: layout.columnWidth * textScale };
}
