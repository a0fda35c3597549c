import {
  createClaimQuestion,
  createFractionQuestion,
  createTapFigureQuestion,
  formatFraction,
  pickChild,
} from '../../../authoring/index.js';
import { formatMeasurement, formatTick } from '../shared/linePlots.js';
import {
  drawInchRuler,
  drawMeasuredObject,
  explainReading,
  listReadingDistractors,
} from './measuredObjects.js';

export function createSpaceLengthQuestion(random) {
  const denominator = random.pickInRotation([4, 2, 4]);
  const object = drawMeasuredObject(random, { startsAtZero: true, denominator });
  const answer = formatFraction(1, denominator);
  // A child who counts marks either includes both whole-inch marks or leaves both out.
  const markCounts = [denominator + 1, denominator - 1].filter((markCount) => markCount > 1);
  return createFractionQuestion({
    prompt: `Before you measure the ${object.noun}, check the ruler. How long is the space from one mark to the very next mark?`,
    picture: drawInchRuler([object]),
    answer,
    unit: 'inch',
    distractors: markCounts.map((markCount) => ({
      response: formatFraction(1, markCount),
      misconceptionId: 'tick-count-as-interval-count',
    })),
    clue: 'Put your finger on 0 and hop from mark to mark. How many hops make one inch?',
    steps: [
      `The inch from 0 to 1 is split into ${denominator} equal spaces.`,
      `One of ${denominator} equal parts is ${answer}, so each space is ${answer} inch.`,
    ],
  });
}

function createReadingQuestion(object, clue) {
  return createFractionQuestion({
    prompt: `How long is the ${object.noun}?`,
    picture: drawInchRuler([object]),
    answer: formatTick(object, object.numerator),
    unit: 'inches',
    distractors: listReadingDistractors(object),
    clue,
    steps: explainReading(object),
  });
}

export function createZeroStartQuestion(random) {
  const denominator = random.pickInRotation([4, 4, 4, 2]);
  const object = drawMeasuredObject(random, { startsAtZero: true, denominator });
  return createReadingQuestion(
    object,
    `Find the last whole inch that the ${object.noun} passes. Then count the spaces after it.`,
  );
}

export function createLaterStartQuestion(random) {
  const denominator = random.pickInRotation([4, 4, 4, 2]);
  const object = drawMeasuredObject(random, { startsAtZero: false, denominator });
  return createReadingQuestion(
    object,
    `The ${object.noun} does not start at 0. Count whole inches from the ${object.start} first.`,
  );
}

export function createMatchingObjectQuestion(random) {
  const target = random.drawUntil(
    () => drawMeasuredObject(random, { startsAtZero: random.pickInRotation([true, false]) }),
    ({ numerator, denominator }) => numerator > 2 * denominator,
  );
  const { noun, numerator, denominator } = target;
  const sameEndReading = { ...target, start: 1, numerator: numerator - denominator };
  const oneSpaceShort = { ...target, start: 0, numerator: numerator - 1 };
  const tooLong = { ...target, start: 0, numerator: numerator + 2 };
  const objects = random.shuffleItems([target, sameEndReading, oneSpaceShort, tooLong]);
  const figure = drawInchRuler(objects, { isTappable: true });
  const getRegion = (object) => figure.regions[objects.indexOf(object)];
  return createTapFigureQuestion({
    prompt: `Tap the ${noun} that is **${formatMeasurement(target, numerator)}** long.`,
    figure,
    answer: getRegion(target).id,
    distractors: [
      { response: getRegion(sameEndReading).id, misconceptionId: 'scale-offset-ignored' },
      { response: getRegion(oneSpaceShort).id, misconceptionId: 'tick-count-as-interval-count' },
    ],
    clue: `Follow the dashed lines down. Check where each ${noun} starts, not just where it ends.`,
    steps: explainReading(target, getRegion(target).label),
  });
}

export function createReadingClaimQuestion(random) {
  const child = pickChild(random);
  const object = drawMeasuredObject(random, { startsAtZero: false });
  const answer = formatTick(object, object.numerator);
  const distractors = listReadingDistractors(object);
  const [offsetReading, tickReading] = distractors.map(({ response }) => response);
  const claim = random.pickInRotation([offsetReading, answer, offsetReading, tickReading]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “This ${object.noun} is ${claim} inches long.”`,
    picture: drawInchRuler([object]),
    formatStatement: (length) => `It is ${length} inches long.`,
    answer,
    distractors,
    wrongChoices: [formatTick(object, object.numerator + 2)],
    clue: `Measure the ${object.noun} yourself. Where does it start, and how many spaces make an inch?`,
    steps: explainReading(object),
  });
}
