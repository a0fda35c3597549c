import { explainSubtraction } from './subtractionWork.js';

describe('explainSubtraction', () => {
  it.each([
    { operands: [58, 23], expectedTrades: [] },
    { operands: [53, 28], expectedTrades: ['1 ten for 10 ones, leaving 4 tens'] },
    {
      operands: [503, 148],
      expectedTrades: [
        '1 hundred for 10 tens, leaving 4 hundreds',
        '1 ten for 10 ones, leaving 9 tens',
      ],
    },
    {
      operands: [2000, 148],
      expectedTrades: [
        '1 thousand for 10 hundreds, leaving 1 thousand',
        '1 hundred for 10 tens, leaving 9 hundreds',
        '1 ten for 10 ones, leaving 9 tens',
      ],
    },
  ])(
    'lists in order the trades that the ones of $operands need',
    ({ operands, expectedTrades }) => {
      const [onesStep] = explainSubtraction(operands);
      expect(onesStep.match(/(?<=trade )[^.]+/g) ?? []).toEqual(expectedTrades);
    },
  );

  it('ends each step with the regrouped subtraction', () => {
    const equations = explainSubtraction([503, 148])
      .join(' ')
      .match(/\d+ − \d = \d/g);
    expect(equations).toEqual(['13 − 8 = 5', '9 − 4 = 5', '4 − 1 = 3']);
  });
});
