import { createTapGuard } from './tapGuard.js';

it.each([
  {
    name: 'a triple tap',
    taps: [{ timeMs: 0 }, { timeMs: 349 }, { timeMs: 600 }],
    expected: [true, false, false],
  },
  { name: 'two taps 350 ms apart', taps: [{ timeMs: 0 }, { timeMs: 350 }], expected: [true, true] },
  { name: 'two taps 31 pt apart', taps: [{ x: 0 }, { x: 31 }], expected: [true, false] },
  { name: 'two taps 32 pt apart', taps: [{ y: 0 }, { y: 32 }], expected: [true, true] },
  {
    name: 'a tap after the clock moves back',
    taps: [{ timeMs: 9000 }, { timeMs: 0 }],
    expected: [true, true],
  },
  {
    name: 'a double tap on a repeatable key',
    taps: [{ isRepeatable: true }, { isRepeatable: true }],
    expected: [true, true],
  },
  {
    name: 'a triple tap that lands on a newly shown key',
    taps: [{}, { isRepeatable: true }, { isRepeatable: true }],
    expected: [true, false, false],
  },
])('returns $expected for $name', ({ taps, expected }) => {
  const shouldAcceptTap = createTapGuard();

  expect(
    taps.map((tap) => shouldAcceptTap({ x: 0, y: 0, timeMs: 0, isRepeatable: false, ...tap })),
  ).toEqual(expected);
});
