import { createNumericQuestion, formatDivisionEquation } from '../../../authoring/index.js';
import {
  drawStory,
  drawStoryTape,
  interpretAsRemainder,
  interpretAsShortfall,
  interpretByRoundingDown,
  interpretByRoundingUp,
} from './stories.js';

const QUOTIENT_LIMITS = [
  { minQuotient: 4, maxQuotient: 9 },
  { minQuotient: 11, maxQuotient: 19 },
];
const MAX_PICTURED_QUOTIENT = 9;

function createStoryQuestion(random, interpretStory) {
  const story = drawStory(random, random.pickInRotation(QUOTIENT_LIMITS));
  const { question, ...solution } = interpretStory(story);
  return createNumericQuestion({
    ...solution,
    prompt: `${story.text} ${question}`,
    explanationPicture: story.quotient <= MAX_PICTURED_QUOTIENT ? drawStoryTape(story) : null,
  });
}

export function createGivenDivisionQuestion(random) {
  const quotient = random.pickInRotation([11, 14, 16, 13, 17, 12]);
  const story = drawStory(random, { minQuotient: quotient, maxQuotient: quotient });
  const interpretStory = random.pickInRotation([
    interpretByRoundingUp,
    interpretByRoundingDown,
    interpretAsRemainder,
  ]);
  const { question, ...solution } = interpretStory(story);
  return createNumericQuestion({
    ...solution,
    prompt: [story.text, formatDivisionEquation(story), question].join('\n'),
  });
}

export function createGroupsNeededQuestion(random) {
  return createStoryQuestion(random, interpretByRoundingUp);
}

export function createFullGroupsQuestion(random) {
  return createStoryQuestion(random, interpretByRoundingDown);
}

export function createRemainingItemsQuestion(random) {
  return createStoryQuestion(random, interpretAsRemainder);
}

export function createShortfallQuestion(random) {
  return createStoryQuestion(random, interpretAsShortfall);
}
