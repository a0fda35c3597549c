import {
  createChoiceQuestion,
  createClaimChoices,
  createFraction,
  formatVerdict,
  pickChild,
  pickChildren,
} from '../../../authoring/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import { drawLabeledBars } from '../shared/fraction.js';

const ROUND_FOODS = ['pizza', 'pancake', 'tortilla', 'waffle'];
const SMALL_WHOLE_SCALE = 0.6;

// Each child eats one half, cut into `partCount` parts.
const HALF_CUTS = [
  { smallPartCount: 2, largePartCount: 2 },
  { smallPartCount: 8, largePartCount: 4 },
  { smallPartCount: 6, largePartCount: 2 },
  { smallPartCount: 4, largePartCount: 4 },
];

const ONE_SHORT_PAIRS = [
  { lesser: createFraction(2, 3), greater: createFraction(5, 6) },
  { lesser: createFraction(4, 5), greater: createFraction(9, 10) },
  { lesser: createFraction(3, 4), greater: createFraction(11, 12) },
  { lesser: createFraction(4, 5), greater: createFraction(7, 8) },
];

export function createDifferentWholesQuestion(random) {
  const food = random.pickInRotation(ROUND_FOODS);
  const { smallPartCount, largePartCount } = random.pickInRotation(HALF_CUTS);
  const [first, second] = pickChildren(random, 2);
  const createHalf = (partCount) => createFraction(partCount / 2, partCount);
  const small = {
    name: first.name,
    size: 'small',
    half: createHalf(smallPartCount),
    scale: SMALL_WHOLE_SCALE,
  };
  const large = { name: second.name, size: 'large', half: createHalf(largePartCount), scale: 1 };
  const meals = random.shuffleItems([small, large]);
  const story = meals.map(({ name, size, half }) => `${name} eats ${half} of a ${size} ${food}.`);
  return createChoiceQuestion({
    prompt: `${story.join(' ')} Who eats more, and why?`,
    picture: drawFractionCircle({
      circles: meals.map(({ name, half, scale }) => ({ ...half, scale, label: name })),
    }),
    answer: `${large.name}, because ${second.possessive} ${food} is bigger`,
    distractors: [
      { response: 'Neither, because each eats one half', misconceptionId: 'whole-size-ignored' },
    ],
    wrongChoices: [first, second].map(
      ({ name, possessive }) => `${name}, because ${possessive} fraction is greater`,
    ),
    clue: `Compare each fraction with one half. Then look at the size of each whole ${food}.`,
    steps: [
      `Each child eats exactly half of a ${food}, but the wholes are different sizes.`,
      `Half of a large ${food} is more than half of a small one, so ${large.name} eats more.`,
    ],
  });
}

export function createOnePieceShortQuestion(random) {
  const child = pickChild(random);
  const { lesser, greater } = random.pickInRotation(ONE_SHORT_PAIRS);
  const claimedResult = random.pickInRotation(['equal to', 'less than', 'equal to']);
  return createChoiceQuestion({
    prompt: `${child.name} says that ${lesser} is ${claimedResult} ${greater}. Is ${child.subject} right?`,
    ...createClaimChoices({
      claimedResult,
      correctArgument: {
        result: 'less than',
        reason: `${greater} is missing a smaller piece, so it is greater.`,
      },
      wrongArguments: [
        {
          result: 'equal to',
          reason: 'Each is missing one piece, so they are equal.',
          misconceptionId: 'term-difference-comparison',
        },
        { result: 'equal to', reason: 'Each is greater than one half, so they have to be equal.' },
        {
          result: 'greater than',
          reason: `${lesser} is missing a bigger piece, so it is greater.`,
        },
      ],
    }),
    clue: `What piece would make ${lesser} a whole? What about ${greater}? Compare those two pieces.`,
    steps: [
      `${lesser} is missing ${lesser.unitFraction}, and ${greater} is missing ${greater.unitFraction}.`,
      `${greater.unitFraction} is the smaller piece, so ${greater} is closer to 1.`,
      `${lesser} < ${greater}. ${formatVerdict(child, claimedResult === 'less than')}`,
    ],
    explanationPicture: drawLabeledBars([lesser, greater]),
  });
}
