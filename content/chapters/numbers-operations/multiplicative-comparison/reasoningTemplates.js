import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatList,
  getOptionLetter,
  mapResponse,
  pickChildren,
  sortBy,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { applyAdditiveComparisonSubstituted } from '../../../misconceptions/rules/wordProblems.js';
import { drawComparisonFact } from '../shared/comparisonStories.js';

const ACTIVITIES = [
  { verb: 'reads', baseVerb: 'read', items: 'pages' },
  { verb: 'picks', baseVerb: 'pick', items: 'apples' },
  { verb: 'scores', baseVerb: 'score', items: 'points' },
  { verb: 'plants', baseVerb: 'plant', items: 'seeds' },
  { verb: 'spots', baseVerb: 'spot', items: 'birds' },
];

export function createMoreOrTimesQuestion(random) {
  const [baseName, moreName, timesName] = pickChildren(random, 3).map((child) => child.name);
  const { verb, baseVerb, items } = random.pickInRotation(ACTIVITIES);
  const { multiplier, smaller, larger } = drawComparisonFact(random, 6);
  const additive = applyAdditiveComparisonSubstituted(smaller, multiplier);
  const sum = smaller + multiplier;
  const isTimesFirst = random.pickInRotation([true, false]);
  const orderPair = (moreText, timesText) =>
    isTimesFirst ? [timesText, moreText] : [moreText, timesText];
  const formatAmounts = (moreAmount, timesAmount) =>
    orderPair(`${moreName} ${verb} ${moreAmount}.`, `${timesName} ${verb} ${timesAmount}.`).join(
      ' ',
    );
  return createChoiceQuestion({
    prompt: [
      `${baseName} ${verb} ${smaller} ${items}.`,
      ...orderPair(
        `${moreName} ${verb} ${multiplier} more than ${baseName}.`,
        `${timesName} ${verb} ${multiplier} times as many as ${baseName}.`,
      ),
      `How many ${items} do ${formatList(orderPair(moreName, timesName))} each ${baseVerb}?`,
    ].join('\n'),
    answer: formatAmounts(sum, larger),
    distractors: [mapResponse(additive, (response) => formatAmounts(sum, response))],
    wrongChoices: [formatAmounts(larger, sum), formatAmounts(larger, larger)],
    clue: `One amount is ${smaller} and a few extra. The other is copies of ${smaller}. Which is which?`,
    steps: [
      `${multiplier} more than ${smaller} is ${smaller} + ${multiplier} = ${sum}.`,
      `${multiplier} times as many as ${smaller} is ${multiplier} × ${smaller} = ${larger}.`,
      formatAmounts(sum, larger),
    ],
  });
}

export function createNamedTapeQuestion(random) {
  const { verb, items } = random.pickInRotation(ACTIVITIES);
  const unitCounts = [1, ...random.pickItems([2, 3, 4, 5, 6], 2)];
  const tapeLengths = random.shuffleItems(unitCounts);
  const [base, first, second] = pickChildren(random, 3).map(({ name }, index) => ({
    name,
    unitCount: unitCounts[index],
    letter: getOptionLetter(tapeLengths, unitCounts[index]),
  }));
  const [middle, longest] = sortBy([first, second], (child) => child.unitCount);
  const [target, counterpart] = random.pickInRotation([
    [base, longest],
    [middle, base],
    [longest, base],
  ]);
  const comparisons = [first, second].map(
    ({ name, unitCount }) => `${name} ${verb} ${unitCount} times as many ${items} as ${base.name}.`,
  );
  return createTapFigureQuestion({
    prompt: [...comparisons, `Tap the tape that shows **${target.name}’s** ${items}.`].join('\n'),
    figure: drawTapeDiagram({
      tapes: tapeLengths.map((length) => ({ segments: createEqualSegments(length) })),
      tapTarget: 'tape',
    }),
    answer: target.letter,
    distractors: [{ response: counterpart.letter, misconceptionId: 'comparison-roles-reversed' }],
    clue: `Who ${verb} the fewest ${items}? Find that child’s tape first.`,
    steps: [
      `Both friends are compared with ${base.name}, so ${base.name}’s tape is the single part.`,
      `${first.name}’s tape is ${first.unitCount} copies of it. ${second.name}’s tape is ${second.unitCount} copies.`,
      `Tape ${target.letter} shows ${target.name}’s ${items}.`,
    ],
  });
}
