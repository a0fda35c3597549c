import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatOrdinal,
  pickChild,
} from '../../../authoring/index.js';
import { drawPatternSequence } from '../../../figures/patternSequence/index.js';
import { createArithmeticSequence, drawAddRule, listTerms } from './sequences.js';

const SHARED_FEATURES = [
  {
    start: 7,
    step: 4,
    feature: 'is an odd number',
    falseFeatures: ['is an even number', 'is less than 50'],
    reason: 'Adding an even number to an odd number always gives an odd number.',
  },
  {
    start: 8,
    step: 6,
    feature: 'is an even number',
    falseFeatures: ['is an odd number', 'is a multiple of 4'],
    reason: 'Adding two even numbers always gives an even number.',
  },
  {
    start: 3,
    step: 5,
    feature: 'ends in 3 or 8',
    falseFeatures: ['ends in 3 or 5', 'is an odd number'],
    reason: 'Two jumps add 10, which brings back the same ones digit.',
  },
  {
    start: 6,
    step: 9,
    feature: 'is a multiple of 3',
    falseFeatures: ['is a multiple of 6', 'is an even number'],
    reason: 'The start is made of threes, and each jump adds more threes.',
  },
];

const PARITY_CASES = [
  {
    start: 4,
    step: 7,
    observation: 'switch between even and odd',
    effect: 'Adding an odd number turns even into odd, and odd into even.',
  },
  {
    start: 9,
    step: 6,
    observation: 'are all odd',
    effect: 'Adding an even number adds only pairs, so an odd number stays odd.',
  },
  {
    start: 3,
    step: 9,
    observation: 'switch between odd and even',
    effect: 'Adding an odd number turns odd into even, and even into odd.',
  },
];

// Each is true of every parity case, but does not explain its `observation`.
const IRRELEVANT_FACTS = [
  'each jump adds the same amount',
  'each jump adds more than 5',
  'each jump makes a greater number',
];

const getParityName = (value) => (value % 2 === 0 ? 'even' : 'odd');

export function createEveryTermQuestion(random) {
  const { start, step, feature, falseFeatures, reason } = random.pickInRotation(SHARED_FEATURES);
  const terms = listTerms(createArithmeticSequence(start, step), 5);
  const formatFeature = (text) => `Every term ${text}.`;
  return createChoiceQuestion({
    prompt: `A pattern starts at ${start} and adds ${step} forever. Which sentence is true?`,
    answer: formatFeature(feature),
    distractors: [
      {
        response: formatFeature(`is a multiple of ${step}`),
        misconceptionId: 'sequence-proportional-scaling',
      },
    ],
    wrongChoices: falseFeatures.map(formatFeature),
    clue: `Write five terms, starting with ${start}. Test each sentence, and think about later terms too.`,
    steps: [`The pattern begins ${terms.join(', ')}.`, reason, formatFeature(feature)],
    explanationPicture: drawPatternSequence({ terms, ruleLabel: `+ ${step}` }),
  });
}

export function createParityReasonQuestion(random) {
  const child = pickChild(random);
  const { start, step, observation, effect } = random.pickInRotation(PARITY_CASES);
  const formatReason = (fact) => `The start is ${getParityName(start)}, and ${fact}.`;
  const answer = formatReason(`each jump adds an ${getParityName(step)} number`);
  const counterexampleTerms = listTerms(createArithmeticSequence(start, step + 1), 4);
  return createChoiceQuestion({
    prompt: `${child.name} notices that the terms of this pattern ${observation}. Why does that happen? Every choice is true, but only one is the **reason**.`,
    picture: drawPatternSequence({
      terms: listTerms(createArithmeticSequence(start, step), 5),
      ruleLabel: `+ ${step}`,
    }),
    answer,
    wrongChoices: IRRELEVANT_FACTS.map(formatReason),
    clue: `Picture ${start} dots in pairs. Now add ${step} more dots. Is a dot left without a partner?`,
    steps: [
      effect,
      `The other choices also fit jumps of ${step + 1}, but those terms act differently: ${counterexampleTerms.join(', ')}.`,
      answer,
    ],
  });
}

export function createBrokenTermQuestion(random) {
  const { start, step, getTerm } = drawAddRule(random);
  const position = random.pickInRotation([3, 4, 5]);
  const wrongTerm = getTerm(position) + random.pickItem([-1, 1]);
  return createTapFigureQuestion({
    prompt: `The rule is “Start at ${start} and add ${step}.” One number was copied wrong. Tap the term that breaks the rule.`,
    figure: drawPatternSequence({
      terms: listTerms(getTerm, 6).with(position - 1, wrongTerm),
      isTappable: true,
    }),
    answer: position,
    clue: `Build the pattern yourself, starting at ${start}. Compare each term as you go.`,
    steps: [
      `The rule gives ${listTerms(getTerm, 6).join(', ')}.`,
      `The ${formatOrdinal(position)} term should be ${getTerm(position)}, not ${wrongTerm}.`,
    ],
  });
}
