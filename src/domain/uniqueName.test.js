import { getUniqueName } from './uniqueName.js';

describe('getUniqueName', () => {
  it.each([
    { name: 'Sam', usedNames: ['Ava'], expectedName: 'Sam' },
    { name: 'Sam', usedNames: ['SAM'], expectedName: 'Sam 2' },
    { name: 'Sam', usedNames: ['Sam', 'sam 2'], expectedName: 'Sam 3' },
    {
      name: 'Wilhelmina Montag Jr',
      usedNames: ['Wilhelmina Montag Jr'],
      expectedName: 'Wilhelmina Montag 2',
    },
    { name: '🦊'.repeat(20), usedNames: ['🦊'.repeat(20)], expectedName: `${'🦊'.repeat(18)} 2` },
  ])('returns $expectedName when $usedNames are used', ({ name, usedNames, expectedName }) => {
    expect(getUniqueName(name, usedNames)).toBe(expectedName);
  });
});
