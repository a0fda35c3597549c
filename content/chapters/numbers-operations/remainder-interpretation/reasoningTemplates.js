import {
  createChoiceQuestion,
  formatDivision,
  formatDivisionResult,
  pickChild,
} from '../../../authoring/index.js';
import { drawStory, interpretByRoundingDown, interpretByRoundingUp } from './stories.js';

/** Returns both ways to count the groups of `story`. The one to ask about comes first. */
function pickInterpretations(random, story) {
  const interpretations = [interpretByRoundingUp(story), interpretByRoundingDown(story)];
  return random.pickInRotation([interpretations, interpretations.toReversed()]);
}

export function createGivenAnswerQuestion(random) {
  const story = drawStory(random);
  const [asked, reversed] = pickInterpretations(random, story);
  return createChoiceQuestion({
    prompt: `${story.text} Which question has the answer **${asked.answer}**?`,
    answer: asked.question,
    distractors: [{ response: reversed.question, misconceptionId: 'remainder-rounding-reversed' }],
    wrongChoices: [story.questions.remainder, story.questions.shortfall],
    clue: `Find ${formatDivision(story)}. Then answer each question yourself.`,
    steps: [...asked.steps, `So ${asked.answer} answers “${asked.question}”`],
  });
}

export function createUninterpretedAnswerQuestion(random) {
  const child = pickChild(random);
  const story = drawStory(random);
  const { quotient, remainder, group, groups, items } = story;
  const [asked, reversed] = pickInterpretations(random, story);
  const formatChoice = ({ answer }) =>
    answer === quotient
      ? `${answer}, because only the full ${groups} count here`
      : `${answer}, because the extra ${items} need a ${group}`;
  return createChoiceQuestion({
    prompt: `${story.text} ${asked.question}\n${child.name} says, “${formatDivisionResult(story)} ${groups}.” What should ${child.name} say instead?`,
    answer: formatChoice(asked),
    distractors: [
      { response: formatChoice(reversed), misconceptionId: 'remainder-rounding-reversed' },
      {
        response: `${remainder}, because the remainder counts the ${groups}`,
        misconceptionId: 'quotient-remainder-swap',
      },
    ],
    wrongChoices: [`${quotient + remainder}, because you add on the remainder`],
    clue: `The ${remainder} stands for leftover ${items}. Does the question count a ${group} that is not full?`,
    steps: asked.steps,
  });
}
