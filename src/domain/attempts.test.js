import { getNextSequenceNumber, sortBySequence } from './attempts.js';

it.each([
  { clockMs: 900, expected: 900 },
  { clockMs: 500, expected: 501 },
  { clockMs: 100, expected: 501 },
])(
  'the sequence number after 500 is $expected when the clock reads $clockMs',
  ({ clockMs, expected }) => {
    expect(getNextSequenceNumber(500, new Date(clockMs))).toBe(expected);
  },
);

it('sortBySequence breaks a tie by id', () => {
  const records = [
    { id: 'c', sequenceNumber: 1 },
    { id: 'a', sequenceNumber: 2 },
    { id: 'b', sequenceNumber: 2 },
  ];

  expect(sortBySequence(records.toReversed())).toEqual(records);
});
