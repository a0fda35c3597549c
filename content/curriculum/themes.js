export const themes = [
  { id: 'numbers-operations', title: 'Numbers and Operations', order: 1 },
  { id: 'measurement-data', title: 'Measurement and Data', order: 2 },
  { id: 'graphs-statistics', title: 'Graphs and Statistics', order: 3 },
  { id: 'fractions-decimals', title: 'Fractions and Decimals', order: 4 },
  { id: 'geometry', title: 'Geometry', order: 5 },
];
