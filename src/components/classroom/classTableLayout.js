// Widths are in points at a text scale of 1. The widest text in a column is "Measurement" when
// wide, "100%" when compact, and "Measurement 100%" when stacked.
const TABLE_LAYOUTS = [
  { variant: 'wide', minWindowWidth: 740, columnWidth: 98 },
  { variant: 'compact', minWindowWidth: 360, columnWidth: 43 },
  { variant: 'stacked', minWindowWidth: 0, columnWidth: 132 },
];

/** @returns {{ variant: 'wide' | 'compact' | 'stacked', columnWidth: number }} */
export function getClassTableLayout(windowWidth, textScale) {
  const { variant, columnWidth } = TABLE_LAYOUTS.find(
    ({ minWindowWidth }) => windowWidth >= minWindowWidth * textScale,
  );
  return { variant, columnWidth: columnWidth * textScale };
}
