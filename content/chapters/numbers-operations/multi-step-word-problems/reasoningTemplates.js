import {
  capitalizeText,
  createChoiceQuestion,
  createTapFigureQuestion,
  formatCount,
  formatNumberWords,
  formatText,
  getLetter,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawSupplyStory } from './supplyStories.js';

const FUNDRAISER_SITUATIONS = [
  { job: 'wash', item: 'car', supplies: 'soap' },
  { job: 'walk', item: 'dog', supplies: 'treats' },
  { job: 'sell', item: 'plant', supplies: 'pots' },
];

/** Tells whether the estimate is within 10% of the result, and far from the first step's product. */
function hasDecisiveEstimate({ product, change, result, estimate }) {
  return Math.abs(estimate.result - result) <= 0.1 * result && change > 0.4 * product;
}

export function createReasonableAnswerQuestion(random) {
  const child = pickChild(random);
  const operator = random.pickInRotation(['−', '−', '+']);
  const story = random.drawUntil(() => drawSupplyStory(random, operator), hasDecisiveEstimate);
  const { groupCount, groupSize, change, estimate } = story;
  const { claim, verdict, wrongVerdict } = random.pickInRotation([
    { claim: story.result, verdict: 'Yes', wrongVerdict: 'No' },
    { claim: story.product, verdict: 'No', wrongVerdict: 'Yes' },
  ]);
  const roundedProduct = groupCount * estimate.groupSize;
  const inverted = applyKeywordOperationInverted(roundedProduct, operator, estimate.change);
  const formatChoice = (opening, value) =>
    formatText`${opening}. The answer should be about ${value}.`;
  const answer = formatChoice(verdict, estimate.result);
  return createChoiceQuestion({
    prompt: `${story.text}\n${child.name} answers ${claim}. Use an estimate. Does ${child.possessive} answer make sense?`,
    answer,
    distractors: [
      applyIntermediateResultAsAnswer(formatChoice(wrongVerdict, roundedProduct)),
      mapResponse(inverted, (response) => formatChoice('No', response)),
    ],
    wrongChoices: [formatChoice('No', estimate.result * 10)],
    clue: `Round ${groupSize} and ${change} to the nearest ten. Then do both steps in your head.`,
    steps: [
      `${groupSize} is about ${estimate.groupSize}, and ${change} is about ${estimate.change}.`,
      `Estimate: (${groupCount} × ${estimate.groupSize}) ${operator} ${estimate.change} = ${estimate.result}.`,
      `Is ${claim} close to that? ${answer}`,
    ],
  });
}

/** Returns three steps of work in which step `wrongIndex`, if given, uses the wrong operation. */
function formatFundraiserWork({ jobCount, price, cost, friendCount }, wrongIndex) {
  const operations = [
    { operand: price, operators: ['×', '+'] },
    { operand: cost, operators: ['−', '+'] },
    { operand: friendCount, operators: ['÷', '×'] },
  ];
  let value = jobCount;
  return operations.map(({ operand, operators: [correctOperator, wrongOperator] }, index) => {
    const operator = index === wrongIndex ? wrongOperator : correctOperator;
    const results = {
      '+': value + operand,
      '−': value - operand,
      '×': value * operand,
      '÷': value / operand,
    };
    const equation = formatText`${value} ${operator} ${operand} = ${results[operator]}`;
    value = results[operator];
    return equation;
  });
}

export function createWrongStepQuestion(random) {
  const { job, item, supplies } = random.pickInRotation(FUNDRAISER_SITUATIONS);
  const wrongIndex = random.pickInRotation([0, 1, 2]);
  const friendCount = random.pickItem([3, 4]);
  // Every amount is a multiple of `friendCount`, so the wrong work also divides exactly.
  const amounts = {
    jobCount: friendCount * random.drawInteger(6, 8),
    price: friendCount * 2,
    cost: friendCount * random.drawInteger(3, 5),
    friendCount,
  };
  const purposes = [
    'find all the money they earn',
    `take away the cost of the ${supplies}`,
    'share the money that is left',
  ];
  const correctWork = formatFundraiserWork(amounts);
  return createTapFigureQuestion({
    prompt: `${capitalizeText(formatNumberWords(friendCount))} friends ${job} ${formatCount(amounts.jobCount, item)} and earn $${amounts.price} per ${item}. They spend $${amounts.cost} on ${supplies} and share the rest equally. The steps should find what each friend gets. Tap the first step that does not fit the story.`,
    figure: drawDataTable({
      headers: ['', 'Work'],
      rows: formatFundraiserWork(amounts, wrongIndex).map((work, index) => [
        `Step ${index + 1}`,
        work,
      ]),
      tapTarget: 'row',
    }),
    answer: getLetter(wrongIndex),
    clue: `Plan your own three steps first. Start with the money from the ${formatCount(amounts.jobCount, item)}.`,
    steps: [
      ...purposes.map(
        (purpose, index) => `Step ${index + 1} should ${purpose}: ${correctWork[index]}.`,
      ),
      `The work uses the wrong operation in Step ${wrongIndex + 1}.`,
    ],
  });
}
