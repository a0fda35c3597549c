import {
  buildChapter,
  buildList,
  buildQuestion,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './kindShares.js';

const COUNTS_AT_LIMITS = { choice: 45, fraction: 8, tapFigure: 8, numeric: 39 };

function buildBank(countsByKind) {
  const questions = Object.entries(countsByKind).flatMap(([kind, count]) =>
    buildList(count, () => buildQuestion({ kind })),
  );
  return { chapters: [buildChapter({ questions })] };
}

describe('kind-shares', () => {
  it('accepts shares at the limits', () => {
    expect(getMessages(rule, buildBank(COUNTS_AT_LIMITS))).toEqual([]);
  });

  it.each([
    { kind: 'choice', count: 46, numeric: 38 },
    { kind: 'fraction', count: 7, numeric: 40 },
    { kind: 'tapFigure', count: 7, numeric: 40 },
  ])('rejects $count $kind questions in 100', ({ kind, count, numeric }) => {
    const bank = buildBank({ ...COUNTS_AT_LIMITS, [kind]: count, numeric });
    expect(getMessages(rule, bank)).toEqual(matchMessage(kind));
  });
});
