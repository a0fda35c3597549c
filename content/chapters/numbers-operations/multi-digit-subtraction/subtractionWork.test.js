import { explainSubtraction } from './subtractionWork.js';

describe('explainSubtraction', () => {
  it.each([
    { operands: [58, 23], expectedStep: 'Ones: 8 − 3 = 5.' },
    { operands: [53, 28], expectedStep: 'Ones: trade 1 ten, which leaves 4 tens. Now 13 − 8 = 5.' },
    { operands: [503, 148], expectedStep: 'trade 1 hundred, which leaves 4 hundreds. The 0' },
    { operands: [2003, 148], expectedStep: 'trade 1 thousand, which leaves 1 thousand. Each 0' },
  ])('names the trade that the ones of $operands need', ({ operands, expectedStep }) => {
    expect(explainSubtraction(operands)[0]).toContain(expectedStep);
  });
});
