export const colors = {
  background: '#fff8f3',
  card: '#ffffff',
  text: '#231a0d',
  mutedText: '#55442a',
  inverseText: '#ffffff',
  outline: '#dbc3a1',
  layer1: '#fff2e2',
  layer2: '#fdebd5',
  layer3: '#f7e6d0',
  layer4: '#f1e0ca',
  scrim: 'rgba(35, 26, 13, 0.55)',
  primary: '#9f4200',
  primaryEdge: '#6e2d00',
  selection: '#0058ca',
  selectionTint: '#d9e2ff',
  success: '#006e2a',
  successTint: '#d3f3d6',
  error: '#ba1a1a',
  errorEdge: '#7d0d0d',
  errorTint: '#ffedea',
  clueTint: '#fff0c2',
  star: '#e59a00',
  emptyStar: '#8a7554',
};

/** Keyed by theme id. `main` has a contrast of at least 4.5:1 on `tint` and on white. */
export const themeColors = {
  'numbers-operations': { main: '#9f4200', tint: '#ffdbcb', edge: '#f0a884' },
  'measurement-data': { main: '#0058ca', tint: '#d9e2ff', edge: '#9db6f5' },
  'graphs-statistics': { main: '#00696b', tint: '#c9f0ee', edge: '#76cbc8' },
  'fractions-decimals': { main: '#6b3fb5', tint: '#eadcff', edge: '#c3a2f5' },
  geometry: { main: '#006e2a', tint: '#d3f3d6', edge: '#87d194' },
};
