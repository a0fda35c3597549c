import {
  buildAttempts,
  buildLibrary,
  buildNeed,
  getQuestionId,
  MISCONCEPTION_ID,
} from '../../test/support/domainBuilders.js';
import { getAffectedMisconceptionIds, getNeedChapter, getNeeds, refreshNeeds } from './needs.js';

const library = buildLibrary([{ id: 'first' }, { id: 'second' }]);
const MATCH = { correct: false, misconceptionId: MISCONCEPTION_ID };

it('getNeeds omits a misconception that has left the bank', () => {
  const needs = [buildNeed({ misconceptionId: 'removed' }), buildNeed()];

  expect(getNeeds({ needs }, 'active', library)).toEqual([buildNeed()]);
});

it.each([
  { name: 'a match', entry: MATCH, needs: [], expected: [MISCONCEPTION_ID] },
  {
    name: 'a correct answer with an active need',
    entry: {},
    needs: [buildNeed()],
    expected: [MISCONCEPTION_ID],
  },
  { name: 'a correct answer without one', entry: {}, needs: [], expected: [] },
])('$name affects the misconceptions $expected', ({ entry, needs, expected }) => {
  expect(getAffectedMisconceptionIds({ needs }, buildAttempts([entry]), library)).toEqual(expected);
});

describe('refreshNeeds', () => {
  const [firstMatch, secondMatch] = buildAttempts([
    MATCH,
    { ...MATCH, questionId: getQuestionId(0, 'second') },
  ]);
  const histories = { second: { attempts: [secondMatch] }, first: { attempts: [firstMatch] } };

  it('pools the evidence of several chapters in sequence order', () => {
    expect(refreshNeeds({ needs: [] }, histories, library).needs).toMatchObject([
      { status: 'active', sequenceNumber: secondMatch.sequenceNumber },
    ]);
  });

  it('changes only the given misconceptions', () => {
    expect(refreshNeeds({ needs: [] }, histories, library, ['other']).needs).toEqual([]);
  });
});

describe('getNeedChapter, for a need taught in "first" and seen in "second"', () => {
  const need = buildNeed({ examples: [{ questionId: getQuestionId(0, 'second') }] });

  it.each([
    {
      name: '"first" is a prerequisite',
      chapters: [{ id: 'first' }, { id: 'second', prerequisiteIds: ['first'] }],
      expectedId: 'first',
    },
    {
      name: '"first" is locked',
      chapters: [
        { id: 'first', free: false },
        { id: 'second', prerequisiteIds: ['first'] },
      ],
      expectedId: 'second',
    },
    {
      name: '"first" is not reached',
      chapters: [{ id: 'first' }, { id: 'second' }],
      expectedId: 'second',
    },
    { name: '"second" has left the bank', chapters: [{ id: 'first' }], expectedId: 'first' },
  ])('returns $expectedId when $name', ({ chapters, expectedId }) => {
    const context = { library: buildLibrary(chapters), entitlements: [] };

    expect(getNeedChapter(need, { chapterSummaries: {} }, context).id).toBe(expectedId);
  });
});
