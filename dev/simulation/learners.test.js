import seedrandom from 'seedrandom';
import { createRange } from '../../src/domain/collections.js';
import {
  buildQuestion,
  CHOICE_FIELDS,
  CORRECT_RESPONSE,
  MISCONCEPTION_ID,
  MISCONCEPTION_RESPONSE,
} from '../../test/support/domainBuilders.js';
import {
  createGuessingLearner,
  createMisconceptionLearner,
  createPartialLearner,
  createSlippingLearner,
} from './learners.js';

const SAMPLE_COUNT = 100_000;
const getRandom = seedrandom('learners');

it.each([
  {
    name: 'a chosen guess',
    learner: createGuessingLearner(getRandom),
    correctRate: 0.25,
    matchRate: 0.25,
  },
  {
    name: 'a typed guess',
    learner: createGuessingLearner(getRandom),
    fields: { kind: 'numeric' },
    correctRate: 0.02,
    matchRate: 0.02,
  },
  {
    name: 'a slipping learner',
    learner: createSlippingLearner(getRandom),
    correctRate: 0.9,
    matchRate: 0.1 / 3,
  },
  {
    name: 'a misconception',
    learner: createMisconceptionLearner(MISCONCEPTION_ID, getRandom),
    correctRate: 0.27,
    matchRate: 0.71,
  },
  {
    name: 'a known chapter',
    learner: createPartialLearner(['first'], getRandom),
    correctRate: 0.9,
    matchRate: 0.1 / 3,
  },
  {
    name: 'an unknown chapter',
    learner: createPartialLearner([], getRandom),
    correctRate: 0.25,
    matchRate: 0.25,
  },
])(
  '$name has the defined response rates',
  ({ learner, fields = CHOICE_FIELDS, correctRate, matchRate }) => {
    const question = buildQuestion(fields);
    const responses = createRange(SAMPLE_COUNT).map(() => learner(question));
    const getRate = (expected) =>
      responses.filter((response) => response === expected).length / SAMPLE_COUNT;

    expect(getRate(CORRECT_RESPONSE)).toBeCloseTo(correctRate);
    expect(getRate(MISCONCEPTION_RESPONSE)).toBeCloseTo(matchRate);
  },
);
