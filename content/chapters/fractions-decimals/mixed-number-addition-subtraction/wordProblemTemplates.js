import {
  capitalizeText,
  createFractionQuestion,
  formatFractionAmount,
  getUnitName,
  pickChild,
  subtractMixedNumbers,
} from '../../../authoring/index.js';
import { drawDifferenceBar } from '../shared/fraction.js';
import {
  applyRegroupingRules,
  drawRegroupingOperands,
  explainMixedDifference,
} from '../shared/mixedArithmetic.js';

const SITUATIONS = [
  { material: 'wood', unit: 'foot', use: 'for a shelf', denominator: 12 },
  { material: 'flour', unit: 'cup', use: 'to bake bread', denominator: 3 },
  { material: 'fabric', unit: 'yard', use: 'for a costume', denominator: 8 },
  { material: 'clay', unit: 'pound', use: 'to make a bowl', denominator: 4 },
  { material: 'rope', unit: 'meter', use: 'for a swing', denominator: 5 },
  { material: 'wire', unit: 'foot', use: 'to build a robot', denominator: 6 },
];

export function createAmountLeftQuestion(random) {
  const { material, unit, use, denominator } = random.pickInRotation(SITUATIONS);
  const child = pickChild(random);
  const [start, used] = drawRegroupingOperands(random, {
    denominator,
    maxWhole: denominator > 8 ? 3 : 5,
  });
  const remaining = subtractMixedNumbers(start, used);
  const pluralUnit = getUnitName(remaining, unit);
  return createFractionQuestion({
    prompt: `${child.name} has ${formatFractionAmount(start, unit)} of ${material}. ${capitalizeText(child.subject)} uses ${formatFractionAmount(used, unit)} ${use}. How many ${pluralUnit} of ${material} are left?`,
    answer: remaining,
    unit: pluralUnit,
    distractors: applyRegroupingRules(start, used),
    clue: `Find ${start} − ${used}. Does ${start} have enough ${start.fraction.partsName}, or do you need to rename?`,
    steps: [
      ...explainMixedDifference(start, used),
      `${child.name} has ${formatFractionAmount(remaining, unit)} of ${material} left.`,
    ],
    explanationPicture: drawDifferenceBar(start.improper, used.improper),
  });
}
