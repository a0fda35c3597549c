import { INCH } from '../../../authoring/index.js';

const LENGTH = {
  unit: INCH,
  measure: 'length',
  adjective: 'long',
  comparative: 'longer',
  superlative: 'longest',
};
const HEIGHT = {
  unit: INCH,
  measure: 'height',
  adjective: 'tall',
  comparative: 'taller',
  superlative: 'tallest',
};

// Each noun takes "s" in the plural.
export const SITUATIONS = [
  { ...LENGTH, title: 'Bugs We Found', noun: 'bug', denominator: 8, startNumerator: 0 },
  { ...HEIGHT, title: 'Our Bean Seedlings', noun: 'seedling', denominator: 4, startNumerator: 4 },
  { ...LENGTH, title: 'Pencils in the Cup', noun: 'pencil', denominator: 2, startNumerator: 6 },
  { ...LENGTH, title: 'Pond Tadpoles', noun: 'tadpole', denominator: 8, startNumerator: 8 },
  { ...LENGTH, title: 'Garden Worms', noun: 'worm', denominator: 4, startNumerator: 8 },
  { ...HEIGHT, title: 'Toy Dinosaurs', noun: 'toy', denominator: 2, startNumerator: 4 },
  { ...LENGTH, title: 'Seeds We Sorted', noun: 'seed', denominator: 8, startNumerator: 0 },
  { ...LENGTH, title: 'Feathers We Found', noun: 'feather', denominator: 4, startNumerator: 12 },
  { ...HEIGHT, title: 'Forest Mushrooms', noun: 'mushroom', denominator: 8, startNumerator: 16 },
  { ...LENGTH, title: 'Carrots We Grew', noun: 'carrot', denominator: 2, startNumerator: 8 },
  { ...LENGTH, title: 'Icicles on the Fence', noun: 'icicle', denominator: 4, startNumerator: 16 },
];
