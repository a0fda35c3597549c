import { createChoiceQuestion } from '../../../authoring/index.js';
import { formatFactorPairs } from '../shared/factors.js';
import { classifyRange, formatCompositeProducts } from './primality.js';

const GROUPING_SITUATIONS = [
  {
    opening: 'A teacher tries to split a class into 2 or more equal teams',
    group: 'team',
    items: 'students',
  },
  {
    opening: 'A florist tries to tie some roses into 2 or more equal bunches',
    group: 'bunch',
    items: 'roses',
  },
  {
    opening: 'A coach tries to line up some dancers in 2 or more equal rows',
    group: 'row',
    items: 'dancers',
  },
];

export function createEqualTeamsQuestion(random) {
  const { opening, group, items } = random.pickInRotation(GROUPING_SITUATIONS);
  const { primes, oddComposites, evenComposites } = classifyRange(19, 33);
  const answer = random.pickInRotation(primes);
  const oddComposite = random.pickItem(oddComposites);
  const evenChoices = random.pickItems(evenComposites, 2);
  return createChoiceQuestion({
    prompt: `${opening}, with at least 2 ${items} in each. It cannot be done! How many ${items} could there be?`,
    answer,
    distractors: [{ response: oddComposite, misconceptionId: 'parity-as-primality' }],
    wrongChoices: evenChoices,
    clue: `Try putting 2, 3, or 5 ${items} in each ${group}. Rule out every number that splits evenly.`,
    steps: [
      `Three numbers split evenly: ${formatCompositeProducts([oddComposite, ...evenChoices])}.`,
      `${answer} is prime. Its only factor pair is ${formatFactorPairs(answer)}.`,
      `There could be ${answer} ${items}.`,
    ],
  });
}
