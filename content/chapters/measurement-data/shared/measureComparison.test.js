import * as fc from 'fast-check';
import { createRandom } from '../../../authoring/random.js';
import { POUNDS_TO_OUNCES } from './conversions.js';
import { drawMeasureComparison } from './measureComparison.js';

const SITUATION = {
  conversion: POUNDS_TO_OUNCES,
  largeCounts: [2, 5],
  step: 1,
  selectValue: Math.max,
  targetForm: 'large',
};

describe('drawMeasureComparison', () => {
  it('selects a target whose total exceeds the other three', () => {
    const property = fc.property(fc.nat(), (questionIndex) => {
      const { measures, target } = drawMeasureComparison(
        createRandom('test', questionIndex),
        SITUATION,
      );
      expect(measures.filter(({ total }) => total < target.total)).toHaveLength(3);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    { targetForm: 'large', expectedCount: 1 },
    { targetForm: 'small', expectedCount: 0 },
  ])(
    'returns $expectedCount distractors when the greatest measure has the form $targetForm',
    ({ targetForm, expectedCount }) => {
      const { distractors } = drawMeasureComparison(createRandom('test', 0), {
        ...SITUATION,
        targetForm,
      });
      expect(distractors).toHaveLength(expectedCount);
    },
  );
});
