import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './fontCoverage.js';

describe('font-coverage', () => {
  it('accepts the math symbols and the blank', () => {
    expect(getTextMessages(rule, '× ÷ − ≠ ≈ ° ¢\n“□”')).toEqual([]);
  });

  it.each([...'∠⊥∥→✓△'])('rejects %s', (symbol) => {
    expect(getTextMessages(rule, symbol)).toEqual(matchMessage(symbol));
  });
});
