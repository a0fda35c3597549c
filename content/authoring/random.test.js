import * as fc from 'fast-check';
import { createRange } from '../../src/domain/collections.js';
import { createRandom } from './random.js';

function drawSequence(seed, questionIndex) {
  const random = createRandom(seed, questionIndex);
  return createRange(100).map(() => random.drawInteger(3, 6));
}

describe('createRandom', () => {
  it('repeats its sequence for equal arguments', () => {
    expect(drawSequence('seed', 0)).toEqual(drawSequence('seed', 0));
  });

  it('gives each question a different sequence', () => {
    expect(drawSequence('seed', 0)).not.toEqual(drawSequence('seed', 1));
  });

  it('draws every integer from min to max and no other', () => {
    expect(new Set(drawSequence('seed', 0))).toEqual(new Set([3, 4, 5, 6]));
  });

  it.each([
    { min: 5, max: 4 },
    { min: 1, max: 2.5 },
  ])('throws when min is $min and max is $max', ({ min, max }) => {
    expect(() => createRandom('seed', 0).drawInteger(min, max)).toThrow(
      `received ${min} and ${max}`,
    );
  });

  it('picks several items without replacement', () => {
    expect(new Set(createRandom('seed', 0).pickItems(createRange(9), 8)).size).toBe(8);
  });

  it('throws when count exceeds the number of items', () => {
    expect(() => createRandom('seed', 0).pickItems([1, 2], 3)).toThrow('at least 3, received 2');
  });

  it('draws until the predicate holds', () => {
    const random = createRandom('seed', 0);
    expect(
      random.drawUntil(
        () => random.drawInteger(1, 50),
        (value) => value === 7,
      ),
    ).toBe(7);
  });

  it('throws when the predicate never holds', () => {
    expect(() =>
      createRandom('seed', 0).drawUntil(
        () => 1,
        () => false,
      ),
    ).toThrow('in 2000 draws');
  });

  it('rotates through every item before repeating one', () => {
    const property = fc.property(fc.string(), fc.integer({ min: 1, max: 8 }), (seed, length) => {
      const items = createRange(length);
      const pickedItems = items.map((index) => createRandom(seed, index).pickInRotation(items));
      expect(new Set(pickedItems)).toEqual(new Set(items));
    });
    fc.assert(property, { seed: 1 });
  });
});
