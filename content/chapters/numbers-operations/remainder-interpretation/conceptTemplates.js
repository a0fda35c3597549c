import {
  createChoiceQuestion,
  createRange,
  createTapFigureQuestion,
  formatDivisionEquation,
  getLetter,
  getOptionLetter,
} from '../../../authoring/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { drawStory, explainStoryDivision } from './stories.js';

export function createResultMeaningQuestion(random) {
  const minQuotient = random.pickInRotation([4, 7, 10, 13]);
  const story = drawStory(random, { minQuotient, maxQuotient: minQuotient + 2 });
  const { quotient, remainder, group, groups, items } = story;
  const meanings = [
    { value: remainder, text: `The ${items} left over at the end` },
    { value: quotient, text: `The ${groups} that are completely full` },
  ];
  const [asked, other] = random.pickInRotation([meanings, meanings.toReversed()]);
  const roundedUpText = `The ${groups} needed for all the ${items}`;
  return createChoiceQuestion({
    prompt: `${story.text}\n${formatDivisionEquation(story)}\nWhat does the **${asked.value}** count?`,
    answer: asked.text,
    distractors: [
      { response: other.text, misconceptionId: 'quotient-remainder-swap' },
      asked.value === quotient && {
        response: roundedUpText,
        misconceptionId: 'remainder-rounding-reversed',
      },
    ],
    wrongChoices: [roundedUpText, `The ${items} it takes to fill one ${group}`],
    clue: `Is the ${asked.value} the quotient or the remainder? Picture the ${groups} filling up.`,
    steps: [explainStoryDivision(story), `The ${asked.value} counts ${asked.text.toLowerCase()}.`],
  });
}

export function createMatchingTapeQuestion(random) {
  const minQuotient = random.pickInRotation([2, 4]);
  // A remainder below 3 makes a segment too narrow for its label.
  const story = drawStory(random, { minQuotient, maxQuotient: minQuotient + 1, minRemainder: 3 });
  const { dividend, divisor, quotient, remainder, group, items } = story;
  const createFullGroups = (count) => createRange(count).map(() => divisor);
  const droppedSizes = createFullGroups(quotient);
  const answerIndex = random.pickInRotation(createRange(4));
  const sizeLists = random
    .shuffleItems([
      droppedSizes,
      createFullGroups(quotient + 1),
      [...createFullGroups(quotient - 1), remainder],
    ])
    .toSpliced(answerIndex, 0, [...droppedSizes, remainder]);
  return createTapFigureQuestion({
    prompt: `${story.text} Each part of a tape is one ${group}. Tap the tape that shows exactly ${dividend} ${items}.`,
    figure: drawTapeDiagram({
      tapes: sizeLists.map((sizes) => ({
        segments: sizes.map((value) => ({ value, label: value })),
      })),
      tapTarget: 'tape',
    }),
    answer: getLetter(answerIndex),
    distractors: [
      {
        response: getOptionLetter(sizeLists, droppedSizes),
        misconceptionId: 'remainder-rounding-reversed',
      },
    ],
    clue: `The parts must add up to ${dividend}. Will the last ${group} be full?`,
    steps: [
      explainStoryDivision(story),
      `Tape ${getLetter(answerIndex)} has ${quotient} parts of ${divisor} and one short part of ${remainder}.`,
    ],
  });
}
