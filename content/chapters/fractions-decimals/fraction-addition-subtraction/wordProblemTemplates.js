import {
  createFractionQuestion,
  formatSum,
  pickChildren,
  sumFractions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { createSumBar, drawAddends } from '../shared/fraction.js';
import { explainPartCountSum } from './countingSteps.js';

const SITUATIONS = [
  { whole: 'pan of lasagna', verb: 'eat', pastVerb: 'ate', denominator: 12, maxTotal: 5 },
  { whole: 'lawn', verb: 'rake', pastVerb: 'raked', denominator: 6, maxTotal: 5 },
  { whole: 'mural', verb: 'paint', pastVerb: 'painted', denominator: 10, maxTotal: 9 },
  { whole: 'pitcher of lemonade', verb: 'drink', pastVerb: 'drank', denominator: 8, maxTotal: 5 },
  { whole: 'driveway', verb: 'shovel', pastVerb: 'shoveled', denominator: 5, maxTotal: 4 },
  { whole: 'jigsaw puzzle', verb: 'finish', pastVerb: 'finished', denominator: 12, maxTotal: 11 },
];

export function createSumStoryQuestion(random) {
  const { whole, verb, pastVerb, denominator, maxTotal } = random.pickInRotation(SITUATIONS);
  const [first, second] = pickChildren(random, 2);
  const addends = drawAddends(random, { denominator, maxTotal });
  const sum = sumFractions(addends);
  return createFractionQuestion({
    prompt: `${first.name} ${pastVerb} ${addends[0]} of a ${whole}. ${second.name} ${pastVerb} another ${addends[1]} of it. What fraction of the ${whole} did they ${verb} together?`,
    answer: sum,
    distractors: [applyDenominatorsAdded(addends)],
    clue: `Both amounts are ${sum.partsName}. How many ${sum.partsName} are there in all?`,
    steps: [
      `Each part is ${sum.unitFraction} of the same ${whole}.`,
      explainPartCountSum(addends),
      `They ${pastVerb} ${formatSum(addends)} = ${sum} of it.`,
    ],
    explanationPicture: drawFractionBar({ bars: [createSumBar(addends)] }),
  });
}
