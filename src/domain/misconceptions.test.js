import * as fc from 'fast-check';
import {
  buildAttempts,
  buildNeed,
  buildQuestions,
  createTimestamp,
  getQuestionId,
  MISCONCEPTION_ID,
  MISCONCEPTION_RESPONSE,
  PROPERTY_OPTIONS,
  WRONG_RESPONSE,
} from '../../test/support/domainBuilders.js';
import { indexById } from './collections.js';
import { detectMisconceptions } from './misconceptions.js';

const RIGHT = { correct: true };
const WRONG = { correct: false, response: WRONG_RESPONSE };
const MATCH = {
  correct: false,
  response: MISCONCEPTION_RESPONSE,
  misconceptionId: MISCONCEPTION_ID,
};
const NEXT_DAY = { answeredAt: createTimestamp(1) };

const repeatEntry = (entry, count) => Array(count).fill(entry);
const indexQuestions = (kind = 'numeric') => indexById(buildQuestions('first', () => ({ kind })));
const detectNeed = (entries, kind) =>
  detectMisconceptions(buildAttempts(entries), indexQuestions(kind))[0];

describe('naming a need', () => {
  it.each([
    { name: 'two typed matches', entries: [MATCH, MATCH] },
    { name: 'four chosen matches', kind: 'choice', entries: repeatEntry(MATCH, 4) },
    {
      name: 'matches at both ends of eight attempts',
      entries: [MATCH, ...repeatEntry(RIGHT, 6), MATCH],
    },
    { name: 'two matches among three wrong answers', entries: [MATCH, WRONG, MATCH] },
    {
      name: 'matches around skips',
      entries: [MATCH, ...repeatEntry({ ...WRONG, powerUpUsed: 'skip' }, 8), MATCH],
    },
    {
      name: 'matches around "not learned"',
      entries: [MATCH, ...repeatEntry({ ...WRONG, response: null }, 2), MATCH],
    },
  ])('names it after $name', ({ entries, kind }) => {
    expect(detectNeed(entries, kind)).toMatchObject({
      misconceptionId: MISCONCEPTION_ID,
      status: 'active',
    });
  });

  it.each([
    { name: 'one typed match', entries: [MATCH] },
    { name: 'three chosen matches', kind: 'choice', entries: repeatEntry(MATCH, 3) },
    { name: 'three tapped matches', kind: 'tapFigure', entries: repeatEntry(MATCH, 3) },
    {
      name: 'matches on one question',
      entries: repeatEntry({ ...MATCH, questionId: getQuestionId(0) }, 3),
    },
    {
      name: 'matches at both ends of nine attempts',
      entries: [MATCH, ...repeatEntry(RIGHT, 7), MATCH],
    },
    { name: 'two matches among four wrong answers', entries: [MATCH, WRONG, WRONG, MATCH] },
    {
      name: 'a second match on a removed question',
      entries: [MATCH, { ...MATCH, questionId: getQuestionId(99) }],
    },
  ])('names nothing after $name', ({ entries, kind }) => {
    expect(detectNeed(entries, kind)).toBeUndefined();
  });

  it('reports how often it was seen', () => {
    expect(detectNeed([MATCH, RIGHT, MATCH, RIGHT, MATCH])).toMatchObject({
      matchCount: 3,
      attemptCount: 5,
    });
  });

  it('quotes the first try of a second chance', () => {
    const retry = {
      powerUpUsed: 'secondChance',
      misconceptionId: MISCONCEPTION_ID,
      firstResponse: '07',
    };

    expect(detectNeed([MATCH, retry]).examples.map(({ response }) => response)).toEqual([
      MISCONCEPTION_RESPONSE,
      '07',
    ]);
  });
});

describe('resolving a need', () => {
  const resolvingEntries = [MATCH, MATCH, ...repeatEntry(NEXT_DAY, 4)];

  it('resolves it after four correct answers on a later day', () => {
    expect(detectNeed(resolvingEntries)).toMatchObject({
      status: 'resolved',
      updatedAt: NEXT_DAY.answeredAt,
    });
  });

  it.each([{ clued: true }, { calculatorUsed: true }, { powerUpUsed: 'fiftyFifty' }, WRONG])(
    'restarts the streak at %j',
    (overrides) => {
      const entries = [
        MATCH,
        MATCH,
        ...repeatEntry(NEXT_DAY, 3),
        { ...NEXT_DAY, ...overrides },
        NEXT_DAY,
      ];

      expect(detectNeed(entries).status).toBe('active');
    },
  );

  it.each([
    { name: 'on the same day', entry: { answeredAt: createTimestamp(0, 23) } },
    {
      name: 'after the clock moves back past midnight',
      entry: { answeredAt: createTimestamp(-1, 23) },
    },
    { name: 'to one question', entry: { ...NEXT_DAY, questionId: getQuestionId(9) } },
  ])('keeps it active after ten correct answers $name', ({ entry }) => {
    expect(detectNeed([MATCH, MATCH, ...repeatEntry(entry, 10)]).status).toBe('active');
  });

  it('resolves a need that a wrong clock dated in the future', () => {
    const futureMatches = repeatEntry({ ...MATCH, answeredAt: createTimestamp(900) }, 2);

    expect(detectNeed([...futureMatches, ...repeatEntry(RIGHT, 4)]).status).toBe('resolved');
  });

  it.each([
    { matchCount: 1, expected: 'resolved' },
    { matchCount: 2, expected: 'active' },
  ])('is $expected after $matchCount further matches', ({ matchCount, expected }) => {
    expect(detectNeed([...resolvingEntries, ...repeatEntry(MATCH, matchCount)]).status).toBe(
      expected,
    );
  });
});

describe('continuing from known needs', () => {
  it('keeps a need whose attempts were pruned', () => {
    expect(detectMisconceptions(buildAttempts([RIGHT]), indexQuestions(), [buildNeed()])).toEqual([
      buildNeed(),
    ]);
  });

  it('gives the same result as one replay, wherever the attempts are split', () => {
    const entriesArbitrary = fc.array(fc.constantFrom(RIGHT, RIGHT, RIGHT, MATCH, WRONG), {
      minLength: 20,
      maxLength: 40,
    });
    const questionsById = indexQuestions();
    const property = fc.property(entriesArbitrary, fc.nat(20), (entries, splitIndex) => {
      const attempts = buildAttempts(
        entries.map((entry, day) => ({ ...entry, answeredAt: createTimestamp(day) })),
      );
      const knownNeeds = detectMisconceptions(attempts.slice(0, splitIndex), questionsById);
      expect(detectMisconceptions(attempts, questionsById, knownNeeds)).toEqual(
        detectMisconceptions(attempts, questionsById),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
