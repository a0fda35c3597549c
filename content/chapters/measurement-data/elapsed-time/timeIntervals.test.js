import * as fc from 'fast-check';
import { createRandom } from '../../../authoring/random.js';
import {
  createInterval,
  createTime,
  getMinutePart,
  pickInterval,
  splitIntoJumps,
} from './timeIntervals.js';

describe('splitIntoJumps', () => {
  it.each([
    { duration: 35, expectedDurations: [15, 20] },
    { duration: 75, expectedDurations: [15, 60] },
    { duration: 145, expectedDurations: [15, 120, 10] },
  ])('splits $duration minutes from 11:45 at the full hours', ({ duration, expectedDurations }) => {
    const jumps = splitIntoJumps(createInterval(createTime(11, 45), duration));
    expect(jumps.map((jump) => jump.duration)).toEqual(expectedDurations);
  });
});

describe('pickInterval', () => {
  it('returns an end with a smaller minute part than the start', () => {
    const situation = { startHours: [9, 11], durations: [15, 55, 140] };
    const property = fc.property(fc.nat(), (questionIndex) => {
      const { start, end } = pickInterval(createRandom('test', questionIndex), situation);
      expect(getMinutePart(end)).toBeLessThan(getMinutePart(start));
    });
    fc.assert(property, { seed: 1 });
  });
});
