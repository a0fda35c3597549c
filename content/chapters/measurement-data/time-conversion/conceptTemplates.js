import {
  assignLetters,
  createNumericQuestion,
  createTapFigureQuestion,
  formatFraction,
} from '../../../authoring/index.js';
import { drawClocks } from '../../../figures/clock/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { applyTimeBase100 } from '../../../misconceptions/rules/measurement.js';
import { HOURS_TO_MINUTES } from '../shared/conversions.js';
import { getFractionOfUnitFields } from '../shared/fractionOfUnit.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  formatTotal,
} from '../shared/measures.js';
import { pickCandidateValues } from '../shared/scaleCandidates.js';

const MINUTE_SCALE = { max: 400, intervalCount: 20 };
const MINUTE_SCALE_LABELS = [0, 100, 200, 300, 400];

const LONG_EVENTS = [
  { event: 'A movie', hourCount: 2, minuteCount: 0 },
  { event: 'A baseball game', hourCount: 3, minuteCount: 0 },
  { event: 'A concert', hourCount: 2, minuteCount: 20 },
  { event: 'A train ride', hourCount: 3, minuteCount: 20 },
];

const HOUR_FRACTIONS = [
  { event: 'Recess', numerator: 1, denominator: 4, startHour: 10 },
  { event: 'Lunch', numerator: 1, denominator: 2, startHour: 11 },
  { event: 'Art class', numerator: 3, denominator: 4, startHour: 13 },
];

export function createMinuteLineQuestion(random) {
  const { event, hourCount, minuteCount } = random.pickInRotation(LONG_EVENTS);
  const measure = createMeasure(HOURS_TO_MINUTES, hourCount, minuteCount);
  const distractor = applyTimeBase100(hourCount, minuteCount);
  const candidateValues = pickCandidateValues(random, [measure.total, distractor.response], {
    ...MINUTE_SCALE,
    minGap: 80,
  });
  const { answer, distractors } = assignLetters(candidateValues, {
    answer: measure.total,
    distractors: [distractor],
  });
  return createTapFigureQuestion({
    prompt: `${event} lasts ${formatMeasure(measure)}. Tap the point that shows this time in minutes.`,
    figure: drawNumberLine({
      ...MINUTE_SCALE,
      title: 'Minutes',
      labeledTicks: MINUTE_SCALE_LABELS,
      candidateValues,
    }),
    answer,
    distractors,
    clue: 'Change the hours to minutes first. Each space on the line is 20 minutes.',
    steps: [
      ...explainConversion(measure),
      `Each space on the line is 20 minutes. Point ${answer} is at ${formatTotal(measure)}.`,
    ],
  });
}

export function createHourFractionQuestion(random) {
  const { event, numerator, denominator, startHour } = random.pickInRotation(HOUR_FRACTIONS);
  const fields = getFractionOfUnitFields(HOURS_TO_MINUTES, { numerator, denominator });
  const endTime = createMeasure(HOURS_TO_MINUTES, startHour, fields.answer).total;
  return createNumericQuestion({
    ...fields,
    prompt: `${event} lasts ${formatFraction(numerator, denominator)} of an hour. The shading shows how far the minute hand moves. How many minutes is that?`,
    picture: drawClocks({ clocks: [{ time: endTime, elapsedMinutes: fields.answer }] }),
    clue: 'Start at the 12, and count by fives to the minute hand.',
  });
}
