import { Fraction } from 'fraction.js';
import { formatDenominatorWords } from '../../../src/domain/numberFormat.js';

const FRACTION_UNITS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 100].map((denominator) => ({
  size: `1/${denominator}`,
  names: [formatDenominatorWords(denominator, 1), formatDenominatorWords(denominator, 2)],
}));

// `size` is relative to the other units of the dimension. Plurals that add "s" are implied.
const UNITS_BY_DIMENSION = {
  number: [
    ...FRACTION_UNITS,
    { size: 1, names: ['one'] },
    { size: 10, names: ['ten'] },
    { size: 100, names: ['hundred'] },
    { size: 1000, names: ['thousand'] },
    { size: 10_000, names: ['ten thousand', 'ten-thousand'] },
    { size: 100_000, names: ['hundred thousand', 'hundred-thousand'] },
    { size: 1_000_000, names: ['million'] },
  ],
  money: [
    { size: '0.01', names: ['¢', 'cent', 'penny', 'pennies'] },
    { size: '0.05', names: ['nickel'] },
    { size: '0.1', names: ['dime'] },
    { size: '0.25', names: ['quarter'] },
    { size: 1, names: ['dollar'] },
  ],
  angle: [{ size: 1, names: ['°', 'degree'] }],
  time: [
    { size: '1/60', names: ['sec', 'second'] },
    { size: 1, names: ['min', 'minute'] },
    { size: 60, names: ['hr', 'hour'] },
    { size: 24 * 60, names: ['day'] },
    { size: 7 * 24 * 60, names: ['week'] },
  ],
  metricLength: [
    { size: '0.001', names: ['mm', 'millimeter'] },
    { size: '0.01', names: ['cm', 'centimeter'] },
    { size: 1, names: ['m', 'meter'] },
    { size: 1000, names: ['km', 'kilometer'] },
  ],
  metricMass: [
    { size: 1, names: ['g', 'gram'] },
    { size: 1000, names: ['kg', 'kilogram'] },
  ],
  metricVolume: [
    { size: 1, names: ['mL', 'milliliter'] },
    { size: 1000, names: ['L', 'liter'] },
  ],
  customaryLength: [
    { size: 1, names: ['in', 'inch', 'inches'] },
    { size: 12, names: ['ft', 'foot', 'feet'] },
    { size: 36, names: ['yd', 'yard'] },
    { size: 5280 * 12, names: ['mi', 'mile'] },
  ],
  customaryWeight: [
    { size: 1, names: ['oz', 'ounce'] },
    { size: 16, names: ['lb', 'pound'] },
  ],
  customaryVolume: [
    { size: 1, names: ['cup'] },
    { size: 2, names: ['pt', 'pint'] },
    { size: 4, names: ['qt', 'quart'] },
    { size: 16, names: ['gal', 'gallon'] },
  ],
};

/** @type {Map<string, { dimension: string, size: Fraction }>} */
export const UNITS_BY_NAME = new Map(
  Object.entries(UNITS_BY_DIMENSION).flatMap(([dimension, units]) =>
    units.flatMap(({ size, names }) =>
      names
        .flatMap((name) => [name, `${name}s`])
        .map((name) => [name, { dimension, size: new Fraction(size) }]),
    ),
  ),
);
