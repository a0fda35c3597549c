import { createTapFigureQuestion, pickChildren, shuffleOptions } from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawMisleadingSet } from './strategies.js';

const SITUATIONS = [
  { opening: 'Four friends ran at recess.', header: 'Miles run', result: 'ran the farthest' },
  { opening: 'Four friends picked berries.', header: 'Pounds picked', result: 'picked the most' },
  {
    opening: 'Four friends practiced piano.',
    header: 'Hours played',
    result: 'played the longest',
  },
  {
    opening: 'Four friends grew sunflowers.',
    header: 'Height in meters',
    result: 'grew the tallest plant',
  },
];

export function createGreatestRowQuestion(random) {
  const { opening, header, result } = random.pickInRotation(SITUATIONS);
  const set = drawMisleadingSet(random);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: set.greatest,
    distractors: set.distractors,
    wrongOptions: set.others,
  });
  const children = pickChildren(random, options.length);
  const winner = children[options.indexOf(set.greatest)];
  return createTapFigureQuestion({
    prompt: `${opening} Tap the row of the friend who ${result}.`,
    figure: drawDataTable({
      headers: ['Name', header],
      rows: options.map((fraction, index) => [children[index].name, String(fraction)]),
      tapTarget: 'row',
    }),
    answer,
    distractors,
    clue: `Which is greater, ${options[0]} or ${options[1]}? Compare that one with the next row.`,
    steps: [...set.steps, `${winner.name} ${result}.`],
  });
}
