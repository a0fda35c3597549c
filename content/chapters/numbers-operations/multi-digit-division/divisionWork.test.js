import { createDivision } from '../../../authoring/index.js';
import { explainDivision, listQuotientDistractors } from './divisionWork.js';

describe('listQuotientDistractors', () => {
  it.each([
    { quotient: 252, expectedResponses: [212] },
    { quotient: 509, expectedResponses: [102, 502, 59] },
  ])(
    'gives $expectedResponses when the quotient by 3 is $quotient',
    ({ quotient, expectedResponses }) => {
      const distractors = listQuotientDistractors(createDivision({ divisor: 3, quotient }));
      expect(distractors.map(({ response }) => response)).toEqual(expectedResponses);
    },
  );
});

describe('explainDivision', () => {
  it('states the amount that remains after each place', () => {
    const steps = explainDivision(createDivision({ divisor: 4, quotient: 236, remainder: 3 }));
    expect(steps.join(' ').match(/(?<=leaves )\d+/g)).toEqual(['147', '27', '3']);
  });
});
