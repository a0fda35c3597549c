import * as fc from 'fast-check';
import { sumFractions } from '../../../authoring/index.js';
import { createRandom } from '../../../authoring/random.js';
import { drawAddends } from './fraction.js';

describe('drawAddends', () => {
  it('keeps the sum below 1 by default', () => {
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: 4, max: 12 }), (seed, denominator) => {
        const addends = drawAddends(createRandom(seed, 0), { denominator });
        expect(sumFractions(addends).value).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});
