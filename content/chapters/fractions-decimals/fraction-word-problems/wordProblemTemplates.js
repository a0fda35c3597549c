import {
  capitalizeText,
  createFractionQuestion,
  formatFraction,
  formatFractionAmount,
  formatList,
  formatSum,
  getComplement,
  getUnitName,
  pickChild,
  pickChildren,
  subtractFractions,
  subtractMixedNumbers,
  sumFractions,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { sortByValue } from '../shared/comparison.js';
import { drawAddends } from '../shared/fraction.js';
import {
  applyRegroupingRules,
  drawRegroupingAddends,
  explainMixedDifference,
  explainRegroupedSum,
} from '../shared/mixedArithmetic.js';
import { drawPartWholeTape } from './diagrams.js';
import { drawTotalAndPart } from './operands.js';

const TOTAL_SITUATIONS = [
  {
    denominator: 4,
    unit: 'cup',
    formatStory: (name, first, second) =>
      `${name} mixes ${first} of orange juice with ${second} of pineapple juice. How many cups of punch is that?`,
  },
  {
    denominator: 10,
    unit: 'mile',
    formatStory: (name, first, second) =>
      `${name} bikes ${first} to the library and then ${second} to the pool. How many miles is the whole ride?`,
  },
  {
    denominator: 8,
    unit: 'pound',
    formatStory: (name, first, second) =>
      `${name} puts ${first} of apples and ${second} of pears in a basket. How many pounds of fruit are in it?`,
  },
  {
    denominator: 6,
    unit: 'hour',
    formatStory: (name, first, second) =>
      `${name} rides a train for ${first} and a bus for ${second}. How many hours do the two rides take?`,
  },
  {
    denominator: 12,
    unit: 'foot',
    formatStory: (name, first, second) =>
      `${name} has a paper chain ${first} long and makes it ${second} longer. How many feet long is it now?`,
  },
  {
    denominator: 5,
    unit: 'liter',
    formatStory: (name, first, second) =>
      `${name} pours ${first} of water on the tomatoes and ${second} on the beans. How many liters is that in all?`,
  },
];

const COMPARISON_SITUATIONS = [
  { denominator: 8, unit: 'pound', verb: 'pick', pastVerb: 'picked', object: 'of cherries' },
  { denominator: 10, unit: 'mile', verb: 'hike', pastVerb: 'hiked', object: 'on Saturday' },
  { denominator: 3, unit: 'hour', verb: 'read', pastVerb: 'read for', object: 'last week' },
  { denominator: 4, unit: 'cup', verb: 'drink', pastVerb: 'drank', object: 'of water today' },
  { denominator: 5, unit: 'bag', verb: 'fill', pastVerb: 'filled', object: 'with leaves' },
  { denominator: 6, unit: 'foot', verb: 'knit', pastVerb: 'knitted', object: 'of a scarf' },
];

const START_SITUATIONS = [
  { denominator: 8, container: 'jug', contents: 'milk', action: 'pours out' },
  { denominator: 10, container: 'bag', contents: 'dog food', action: 'scoops out' },
  { denominator: 12, container: 'carton', contents: 'eggs', action: 'uses' },
  { denominator: 6, container: 'pan', contents: 'brownies', action: 'gives away' },
  { denominator: 5, container: 'bottle', contents: 'glue', action: 'spills' },
];

const TWO_USE_SITUATIONS = [
  { denominator: 10, whole: 'garden', firstUse: 'for carrots', secondUse: 'for peas' },
  { denominator: 8, whole: 'ball of yarn', firstUse: 'for a hat', secondUse: 'for mittens' },
  { denominator: 12, whole: 'poster', firstUse: 'for photos', secondUse: 'for a map' },
  { denominator: 6, whole: 'block of clay', firstUse: 'for a mug', secondUse: 'for beads' },
  { denominator: 12, whole: 'shelf', firstUse: 'for books', secondUse: 'for games' },
];

export function createTotalStoryQuestion(random) {
  const { denominator, unit, formatStory } = random.pickInRotation(TOTAL_SITUATIONS);
  const parts = drawRegroupingAddends(random, { denominator, maxWhole: 3 });
  const total = sumMixedNumbers(parts);
  return createFractionQuestion({
    prompt: formatStory(
      pickChild(random).name,
      ...parts.map((part) => formatFractionAmount(part, unit)),
    ),
    answer: total,
    unit: getUnitName(total, unit),
    distractors: [applyDenominatorsAdded(parts)],
    clue: `Sketch one tape with two parts, ${formatList(parts)}. Is a part missing, or the total?`,
    steps: [
      'The total is missing, so add.',
      ...explainRegroupedSum(parts),
      `The total is ${formatFractionAmount(total, unit)}.`,
    ],
  });
}

export function createComparisonStoryQuestion(random) {
  const { denominator, unit, verb, pastVerb, object } =
    random.pickInRotation(COMPARISON_SITUATIONS);
  const [first, second] = pickChildren(random, 2);
  const [larger, smaller] = drawTotalAndPart(random, denominator);
  const gap = subtractMixedNumbers(larger, smaller);
  const pluralUnit = getUnitName(gap, unit);
  return createFractionQuestion({
    prompt: `${first.name} ${pastVerb} ${formatFractionAmount(larger, unit)} ${object}. ${second.name} ${pastVerb} ${formatFractionAmount(smaller, unit)}. How many more ${pluralUnit} did ${first.name} ${verb} than ${second.name}?`,
    answer: gap,
    unit: pluralUnit,
    distractors: [
      {
        response: sumMixedNumbers([larger, smaller]),
        misconceptionId: 'keyword-operation-inverted',
      },
      ...applyRegroupingRules(larger, smaller),
    ],
    clue: `Sketch ${first.name}’s tape above ${second.name}’s. Which operation finds the gap between them?`,
    steps: [
      `The gap is missing, so find ${larger} − ${smaller}.`,
      ...explainMixedDifference(larger, smaller),
      `${first.name} ${pastVerb} ${gap} more ${pluralUnit}.`,
    ],
  });
}

export function createStartingAmountQuestion(random) {
  const { denominator, container, contents, action } = random.pickInRotation(START_SITUATIONS);
  const child = pickChild(random);
  const parts = drawAddends(random, { denominator });
  const [used, left] = parts;
  const total = sumFractions(parts);
  const [smaller, larger] = sortByValue(parts);
  return createFractionQuestion({
    prompt: `${child.name} has part of a ${container} of ${contents}. ${capitalizeText(child.subject)} ${action} ${used} of a full ${container}. Now ${left} of a ${container} is left. What fraction of a full ${container} did ${child.subject} start with?`,
    answer: total,
    distractors: [
      {
        response: subtractFractions(larger, smaller),
        misconceptionId: 'keyword-operation-inverted',
      },
      applyDenominatorsAdded(parts),
    ],
    clue: `Run the story backward. What if ${child.name} could put the ${used} back?`,
    steps: [
      'The starting amount is the total of the part that is gone and the part that is left.',
      `${child.name} started with ${used} + ${left} = ${total} of a ${container}.`,
    ],
    explanationPicture: drawPartWholeTape({ parts, total, unknown: total }),
  });
}

export function createTwoUsesQuestion(random) {
  const { denominator, whole, firstUse, secondUse } = random.pickInRotation(TWO_USE_SITUATIONS);
  const child = pickChild(random);
  const parts = random.drawUntil(
    () => drawAddends(random, { denominator }),
    // A segment of 1/12 is too narrow for its label.
    (addends) => addends.every(({ value }) => value >= 1 / 8),
  );
  const used = sumFractions(parts);
  const left = getComplement(used);
  const oneWhole = formatFraction(denominator, denominator);
  return createFractionQuestion({
    prompt: `${child.name} uses ${parts[0]} of a ${whole} ${firstUse} and ${parts[1]} of it ${secondUse}. What fraction of the ${whole} is not used?`,
    answer: left,
    distractors: [
      applyIntermediateResultAsAnswer(used),
      applyIntermediateResultAsAnswer(getComplement(parts[0])),
    ],
    clue: `First find how much is used in all. Then think of the whole ${whole} as ${left.partsName}.`,
    steps: [
      `${child.name} uses ${formatSum(parts)} = ${used} in all.`,
      `The whole ${whole} is ${oneWhole}.`,
      `${oneWhole} − ${used} = ${left}, so ${left} of it is not used.`,
    ],
    explanationPicture: drawPartWholeTape({
      parts: [...parts, left],
      total: '1 whole',
      unknown: left,
    }),
  });
}
