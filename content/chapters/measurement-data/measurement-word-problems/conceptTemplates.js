import {
  createChoiceQuestion,
  createNumericQuestion,
  formatAmount,
  formatCount,
  formatText,
  MILLILITER,
  pickChild,
  propagateErrors,
} from '../../../authoring/index.js';
import { drawBeaker, drawDial } from '../../../figures/measurementScale/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { applyMixedUnitsNotConverted } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  FEET_TO_INCHES,
  formatConversionFact,
  KILOGRAMS_TO_GRAMS,
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
  POUNDS_TO_OUNCES,
} from '../shared/conversions.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  formatTotal,
  pickMeasure,
} from '../shared/measures.js';
import { createBeakerLevelQuestion } from '../shared/scaleCandidates.js';

const POURING_SITUATIONS = [
  { liquid: 'water', literCount: 2, pouredAmounts: [300, 400] },
  { liquid: 'milk', literCount: 1, pouredAmounts: [650, 850] },
  { liquid: 'lemonade', literCount: 2, pouredAmounts: [1200, 1400] },
  { liquid: 'juice', literCount: 1, pouredAmounts: [350, 450] },
];

// `labelStep` is the amount between numbered ticks, and `spaceSize` the amount between any two ticks.
const SCALE_SITUATIONS = [
  { material: 'water', instrument: 'jar', largeCount: 1, max: 500, labelStep: 100, spaceSize: 25 },
  {
    material: 'flour',
    instrument: 'scale',
    largeCount: 2,
    max: 1000,
    labelStep: 200,
    spaceSize: 50,
  },
  {
    material: 'cider',
    instrument: 'jar',
    largeCount: 3,
    max: 2000,
    labelStep: 500,
    spaceSize: 100,
  },
  {
    material: 'rice',
    instrument: 'scale',
    largeCount: 1,
    max: 500,
    labelStep: 100,
    spaceSize: 20,
  },
];

const INSTRUMENTS = {
  jar: {
    conversion: LITERS_TO_MILLILITERS,
    drawReading: (scale, level) => drawBeaker({ ...scale, level }),
  },
  scale: {
    conversion: KILOGRAMS_TO_GRAMS,
    drawReading: (scale, value) => drawDial({ ...scale, value }),
  },
};

const EXPRESSION_SITUATIONS = [
  {
    conversion: METERS_TO_CENTIMETERS,
    operator: '+',
    largeCounts: [2, 3],
    changes: [35, 60],
    formatStory: (amount, change) => `A vine is ${amount} long. It grows ${change} more.`,
    result: 'its new length',
  },
  {
    conversion: FEET_TO_INCHES,
    operator: '−',
    largeCounts: [8, 9],
    changes: [5, 7],
    formatStory: (amount, change) => `A tent rope is ${amount} long. A camper cuts off ${change}.`,
    result: 'its new length',
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    operator: '+',
    largeCounts: [4, 5],
    changes: [250, 400],
    formatStory: (amount, change) =>
      `A backpack has a mass of ${amount}. A hiker puts in ${change} of nuts.`,
    result: 'its new mass',
  },
  {
    conversion: POUNDS_TO_OUNCES,
    operator: '−',
    largeCounts: [7, 8],
    changes: [3, 6],
    formatStory: (amount, change) => `A bag holds ${amount} of birdseed. The birds eat ${change}.`,
    result: 'the weight left',
  },
];

export function createPouredLevelQuestion(random) {
  const { liquid, literCount, pouredAmounts } = random.pickInRotation(POURING_SITUATIONS);
  const measure = createMeasure(LITERS_TO_MILLILITERS, literCount);
  const pouredAmount = random.pickItem(pouredAmounts);
  const answer = measure.total - pouredAmount;
  return createBeakerLevelQuestion(random, {
    prompt: `${pickChild(random).name} puts ${formatMeasure(measure)} of ${liquid} in a jar like this one, then pours out ${formatAmount(pouredAmount, MILLILITER)}. Tap the level of the ${liquid} that is **left**.`,
    max: measure.total,
    answer,
    distractors: [applyIntermediateResultAsAnswer(measure.total)],
    wrongLevels: [pouredAmount],
    clue: `Find ${formatMeasure(measure)} on the milliliter scale. Then count down from there.`,
    steps: [
      ...explainConversion(measure),
      formatText`That leaves ${measure.total} − ${pouredAmount} = ${formatAmount(answer, MILLILITER)} after pouring.`,
    ],
  });
}

export function createScaleShortfallQuestion(random) {
  const { material, instrument, largeCount, max, labelStep, spaceSize } =
    random.pickInRotation(SCALE_SITUATIONS);
  const { conversion, drawReading } = INSTRUMENTS[instrument];
  const { smallUnit } = conversion;
  const child = pickChild(random);
  const goal = createMeasure(conversion, largeCount);
  const labelInterval = labelStep / spaceSize;
  const labeledValue = labelStep * random.drawInteger(1, max / labelStep - 1);
  const spaceCount = random.drawInteger(1, labelInterval - 1);
  const reading = labeledValue + spaceCount * spaceSize;
  const answer = goal.total - reading;
  return createNumericQuestion({
    prompt: `${child.name} needs ${formatMeasure(goal)} of ${material}. The ${instrument} shows how much ${child.subject} has. How many **more** ${smallUnit.plural} does ${child.subject} need?`,
    picture: drawReading(
      { max, intervalCount: max / spaceSize, labelInterval, unit: smallUnit.symbol },
      reading,
    ),
    answer,
    unit: smallUnit.plural,
    distractors: [
      applyIntermediateResultAsAnswer(reading),
      applyMixedUnitsNotConverted([largeCount, -reading]),
      ...propagateErrors(
        [applyScaleIntervalAsOne(reading, spaceSize, labeledValue)],
        (wrongReading) => goal.total - wrongReading,
      ),
    ],
    clue: `Read the ${instrument} first. How many ${smallUnit.plural} is each small space worth?`,
    steps: [
      `Each space is ${labelStep} ÷ ${labelInterval} = ${formatAmount(spaceSize, smallUnit)}.`,
      formatText`The ${instrument} shows ${formatCount(spaceCount, 'space')} past ${labeledValue}, which is ${formatAmount(reading, smallUnit)}.`,
      `${formatMeasure(goal)} = ${formatTotal(goal)}.`,
      formatText`${child.name} needs ${goal.total} − ${reading} = ${formatAmount(answer, smallUnit)} more.`,
    ],
  });
}

export function createStoryExpressionQuestion(random) {
  const { operator, changes, formatStory, result, ...situation } =
    random.pickInRotation(EXPRESSION_SITUATIONS);
  const { smallUnit, factor, wrongFactors } = situation.conversion;
  const measure = pickMeasure(random, situation);
  const change = random.pickItem(changes);
  const changeText = formatAmount(change, smallUnit);
  const isAddition = operator === '+';
  const formatExpression = (multiplier, symbol) =>
    formatText`(${measure.largeCount} × ${multiplier}) ${symbol} ${change}`;
  const answer = formatExpression(factor, operator);
  return createChoiceQuestion({
    prompt: `${formatStory(formatMeasure(measure), changeText)} Which expression gives ${result} in **${smallUnit.plural}**?`,
    answer,
    distractors: [
      {
        response: `${measure.largeCount} ${operator} ${change}`,
        misconceptionId: 'mixed-units-not-converted',
      },
      {
        response: formatExpression(wrongFactors[0], operator),
        misconceptionId: 'conversion-factor-substituted',
      },
      {
        response: formatExpression(factor, isAddition ? '−' : '+'),
        misconceptionId: 'keyword-operation-inverted',
      },
    ],
    clue: `How would you change ${formatMeasure(measure)} to ${smallUnit.plural}? Does the story add to that or take some away?`,
    steps: [
      formatText`${formatConversionFact(situation.conversion)}, so multiply the ${measure.largeCount} by ${factor}.`,
      `Then ${isAddition ? 'add' : 'subtract'} the ${changeText}. The expression is ${answer}.`,
    ],
  });
}
