import {
  createChoiceQuestion,
  createNumericQuestion,
  formatClockTime,
  formatDuration,
  formatTimeOfDay,
  mapResponses,
  MINUTES_PER_HOUR,
  pickChild,
} from '../../../authoring/index.js';
import { drawClocks, drawDigitalClocks } from '../../../figures/clock/index.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { getMinutePart, pickInterval } from './timeIntervals.js';
import {
  drawTimeline,
  explainCounting,
  getDurationFields,
  listIntervalClocks,
} from './timeWork.js';

const ANALOG_SITUATIONS = [
  { activity: 'walks the dog', startHours: [7, 17], durations: [25, 30] },
  { activity: 'practices the drums', startHours: [18], durations: [35, 40] },
  { activity: 'paints a picture', startHours: [9, 10], durations: [45] },
  { activity: 'builds a fort', startHours: [13, 14], durations: [50, 55] },
];

const DIGITAL_SITUATIONS = [
  { event: 'soccer game', startHours: [9, 10], durations: [75, 80] },
  { event: 'bus ride', startHours: [7], durations: [20, 25] },
  { event: 'movie', startHours: [17, 18], durations: [100, 105, 110] },
  { event: 'bake sale', startHours: [13, 14], durations: [150, 155] },
];

const END_TIME_SITUATIONS = [
  { event: 'school concert', startHours: [18], durations: [80, 85] },
  { event: 'nature hike', startHours: [10], durations: [150, 160] },
  { event: 'basketball game', startHours: [14, 15], durations: [95, 100] },
  { event: 'museum tour', startHours: [9], durations: [105, 110] },
];

const START_TIME_SITUATIONS = [
  { event: 'dance class', startHours: [15, 16], durations: [45, 50] },
  { event: 'train trip', startHours: [11], durations: [95, 100] },
  { event: 'spelling bee', startHours: [9, 10], durations: [35, 40] },
  { event: 'magic show', startHours: [17, 18], durations: [80, 85] },
];

export function createAnalogClocksQuestion(random) {
  const { activity, ...situation } = random.pickInRotation(ANALOG_SITUATIONS);
  const child = pickChild(random);
  const interval = pickInterval(random, situation);
  const fields = getDurationFields(interval);
  return createNumericQuestion({
    ...fields,
    prompt: `${child.name} ${activity}. The clocks show when ${child.subject} starts and finishes. How many minutes go by?`,
    picture: drawClocks({ clocks: listIntervalClocks(interval) }),
    clue: 'Read both clocks. Then count by fives from the start time to the next full hour.',
    steps: [
      `The clocks show ${formatClockTime(interval.start)} and ${formatClockTime(interval.end)}.`,
      ...fields.steps,
    ],
  });
}

export function createDigitalClocksQuestion(random) {
  const { event, ...situation } = random.pickInRotation(DIGITAL_SITUATIONS);
  const interval = pickInterval(random, situation);
  return createNumericQuestion({
    ...getDurationFields(interval),
    prompt: `The clocks show when a ${event} starts and ends. How many **minutes** long is it?`,
    picture: drawDigitalClocks({ clocks: listIntervalClocks(interval) }),
  });
}

/** Returns the choices and the explanation for the unknown end of `interval`. */
function getUnknownTimeFields(random, interval, { isBackward }) {
  const { start, end, duration } = interval;
  const { knownTime, unknownTime, operator, sign, name } = isBackward
    ? { knownTime: end, unknownTime: start, operator: '−', sign: -1, name: 'start' }
    : { knownTime: start, unknownTime: end, operator: '+', sign: 1, name: 'end' };
  const wholeHourMinutes = duration - getMinutePart(duration);
  const distractors = [
    applyKeywordOperationInverted(knownTime, operator, duration),
    wholeHourMinutes > 0 && applyIntermediateResultAsAnswer(knownTime + sign * wholeHourMinutes),
  ];
  // Every distractor falls short of `unknownTime`. A choice beyond it keeps the answer from always
  // being the latest or the earliest time.
  const wrongOffsets = random.pickInRotation([
    [10, -MINUTES_PER_HOUR],
    [-MINUTES_PER_HOUR, -10],
    [MINUTES_PER_HOUR, 10],
  ]);
  return {
    answer: formatTimeOfDay(unknownTime),
    distractors: mapResponses(distractors.filter(Boolean), formatTimeOfDay),
    wrongChoices: wrongOffsets.map((offset) => formatTimeOfDay(unknownTime + sign * offset)),
    steps: [
      ...explainCounting(interval, { isBackward }),
      `The ${name} time is ${formatTimeOfDay(unknownTime)}`,
    ],
    explanationPicture: drawTimeline(interval, { isBackward }),
  };
}

export function createEndTimeQuestion(random) {
  const { event, ...situation } = random.pickInRotation(END_TIME_SITUATIONS);
  const interval = pickInterval(random, situation);
  return createChoiceQuestion({
    ...getUnknownTimeFields(random, interval, { isBackward: false }),
    prompt: `A ${event} starts at ${formatTimeOfDay(interval.start)} and lasts ${formatDuration(interval.duration)}. What time does it **end**?`,
    clue: `Jump from ${formatClockTime(interval.start)} to the next full hour. How much of the ${event} is left?`,
  });
}

export function createStartTimeQuestion(random) {
  const { event, ...situation } = random.pickInRotation(START_TIME_SITUATIONS);
  const interval = pickInterval(random, situation);
  return createChoiceQuestion({
    ...getUnknownTimeFields(random, interval, { isBackward: true }),
    prompt: `A ${event} lasted ${formatDuration(interval.duration)} and ended at ${formatTimeOfDay(interval.end)} What time did it **start**?`,
    clue: `Was the start before or after ${formatClockTime(interval.end)}? Jump that way to a full hour first.`,
  });
}
