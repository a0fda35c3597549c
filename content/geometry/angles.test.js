import { classifyAngle, classifyLinePair, normalizeDegrees } from './angles.js';

describe('normalizeDegrees', () => {
  it.each([
    { degrees: -90, expectedDegrees: 270 },
    { degrees: 450, expectedDegrees: 90 },
    { degrees: -1e-9, expectedDegrees: 0 },
  ])('returns $expectedDegrees for $degrees', ({ degrees, expectedDegrees }) => {
    expect(normalizeDegrees(degrees)).toBe(expectedDegrees);
  });
});

describe('classifyAngle', () => {
  it.each([
    { degrees: 89, expectedType: 'acute' },
    { degrees: 90, expectedType: 'right' },
    { degrees: 91, expectedType: 'obtuse' },
    { degrees: 179, expectedType: 'obtuse' },
    { degrees: 180, expectedType: 'straight' },
    { degrees: 181, expectedType: 'reflex' },
  ])('returns $expectedType for $degrees degrees', ({ degrees, expectedType }) => {
    expect(classifyAngle(degrees)).toBe(expectedType);
  });
});

describe('classifyLinePair', () => {
  it.each([
    { firstDegrees: 20, secondDegrees: 200, expectedRelation: 'parallel' },
    { firstDegrees: 20, secondDegrees: -70, expectedRelation: 'perpendicular' },
    { firstDegrees: 20, secondDegrees: 35, expectedRelation: 'intersecting' },
  ])('returns $expectedRelation', ({ firstDegrees, secondDegrees, expectedRelation }) => {
    expect(classifyLinePair(firstDegrees, secondDegrees)).toBe(expectedRelation);
  });
});
