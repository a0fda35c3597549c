import {
  capitalizeText,
  createNumericQuestion,
  formatList,
  formatSum,
  formatTimeOfDay,
  MINUTE,
  MINUTES_PER_HOUR,
  pickChild,
  propagateErrors,
  sumBy,
} from '../../../authoring/index.js';
import { applyTimeBase100 } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { HOURS_TO_MINUTES } from '../shared/conversions.js';
import { createMeasure, formatMeasure, formatTotal } from '../shared/measures.js';
import { createInterval, pickInterval } from './timeIntervals.js';
import { getDurationFields } from './timeWork.js';

const DURATION_SITUATIONS = [
  {
    startAction: 'opens a book',
    endAction: 'closes it',
    verb: 'read',
    startHours: [18, 19],
    durations: [35, 40],
  },
  {
    startAction: 'gets on a train',
    endAction: 'gets off',
    verb: 'ride',
    startHours: [11],
    durations: [80, 95],
  },
  {
    startAction: 'gets in line for a water slide',
    endAction: 'reaches the front',
    verb: 'wait',
    startHours: [13, 14],
    durations: [20, 25],
  },
  {
    startAction: 'arrives at the skate park',
    endAction: 'leaves',
    verb: 'stay',
    startHours: [15, 16],
    durations: [100, 105],
  },
];

const FREE_TIME_SITUATIONS = [
  { period: 'before dinner', activities: ['on homework', 'on chores'], hourCount: 2 },
  {
    period: 'at the museum',
    activities: ['with the dinosaurs', 'at the space show'],
    hourCount: 3,
  },
  { period: 'at the pool', activities: ['in a swim lesson', 'on the slides'], hourCount: 2 },
  { period: 'at the fair', activities: ['on rides', 'at the petting zoo'], hourCount: 4 },
];

export function createActivityDurationQuestion(random) {
  const { startAction, endAction, verb, ...situation } = random.pickInRotation(DURATION_SITUATIONS);
  const child = pickChild(random);
  const { start, duration } = pickInterval(random, situation);
  // Offsets below 5 move both times off the 5-minute marks and keep them in the same hours.
  const [startOffset, endOffset] = random.pickItems([0, 2, 3, 4], 2);
  const interval = createInterval(start + startOffset, duration - startOffset + endOffset);
  return createNumericQuestion({
    ...getDurationFields(interval),
    prompt: `${child.name} ${startAction} at ${formatTimeOfDay(interval.start)} and ${endAction} at ${formatTimeOfDay(interval.end)} How many **minutes** does ${child.subject} ${verb}?`,
  });
}

export function createMinutesLeftQuestion(random) {
  const { period, activities, hourCount } = random.pickInRotation(FREE_TIME_SITUATIONS);
  const child = pickChild(random);
  const measure = createMeasure(HOURS_TO_MINUTES, hourCount);
  const durations = random.pickItems([25, 30, 35, 40, 45, 50, 55], 2);
  const usedMinutes = sumBy(durations);
  const answer = measure.total - usedMinutes;
  const activityTexts = durations.map(
    (duration, index) => `${duration} minutes ${activities[index]}`,
  );
  return createNumericQuestion({
    prompt: `${child.name} has ${formatMeasure(measure)} ${period}. ${capitalizeText(child.subject)} spends ${formatList(activityTexts)}. How many minutes are **left**?`,
    answer,
    unit: MINUTE.plural,
    distractors: [
      ...propagateErrors([applyTimeBase100(hourCount)], (total) => total - usedMinutes),
      ...[measure.total, usedMinutes, measure.total - durations[0]].map(
        applyIntermediateResultAsAnswer,
      ),
    ],
    clue: `How many minutes does ${child.name} have at the start?`,
    steps: [
      `${formatMeasure(measure)} is ${hourCount} × ${MINUTES_PER_HOUR} = ${formatTotal(measure)}.`,
      `${child.name} uses ${formatSum(durations)} = ${usedMinutes} minutes.`,
      `That leaves ${measure.total} − ${usedMinutes} = ${answer} minutes.`,
    ],
  });
}
