import {
  buildList,
  buildPicture,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import { FIGURE_TYPES } from '../schemas.js';
import rule from './figureTypes.js';

function buildBank(clockCount) {
  const pictures = FIGURE_TYPES.flatMap((type) =>
    buildList(type === 'clock' ? clockCount : 1, () => buildPicture({ type })),
  );
  return { pictures };
}

describe('figure-types', () => {
  it('accepts all 22 types when none exceeds a fifth', () => {
    expect(getMessages(rule, buildBank(5))).toEqual([]);
  });

  it('rejects a missing type', () => {
    expect(getMessages(rule, buildBank(0))).toEqual(matchMessage('clock pictures, found 0'));
  });

  it('rejects a type above a fifth', () => {
    expect(getMessages(rule, buildBank(6))).toEqual(matchMessage('clock pictures, found 6'));
  });
});
