import {
  createNumericQuestion,
  createTapFigureQuestion,
  formatClockTime,
  formatDuration,
  formatTimeOfDay,
  MINUTES_PER_HOUR,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawClockPanels } from '../../../figures/clock/index.js';
import { applyMixedUnitsNotConverted } from '../../../misconceptions/rules/measurement.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { pickInterval, splitIntoJumps } from './timeIntervals.js';
import { drawTimeline, explainCounting, getDurationFields } from './timeWork.js';

const TIMELINE_SITUATIONS = [
  { event: 'train ride', startHours: [8, 9], durations: [85, 95] },
  { event: 'birthday party', startHours: [13, 14], durations: [140, 150] },
  { event: 'swim practice', startHours: [15, 16], durations: [75, 80] },
  { event: 'zoo visit', startHours: [10], durations: [160, 165] },
];

const TIMER_SITUATIONS = [
  {
    opening: 'Muffins go into the oven',
    continuation: 'They bake',
    ending: 'they are done',
    startHours: [9, 10],
    durations: [25],
  },
  {
    opening: 'A piano lesson starts',
    continuation: 'It lasts',
    ending: 'it ends',
    startHours: [15, 16],
    durations: [45],
  },
  {
    opening: 'A ferry leaves',
    continuation: 'It sails',
    ending: 'it arrives',
    startHours: [7, 8],
    durations: [50],
  },
  {
    opening: 'A puppet show begins',
    continuation: 'It runs',
    ending: 'it is over',
    startHours: [17, 18],
    durations: [35, 40],
  },
];

export function createTimelineJumpsQuestion(random) {
  const { event, ...situation } = random.pickInRotation(TIMELINE_SITUATIONS);
  const interval = pickInterval(random, situation);
  const [firstJump, hourJump, lastJump] = splitIntoJumps(interval);
  const fields = getDurationFields(interval);
  return createNumericQuestion({
    ...fields,
    prompt: `The jumps in this sketch show a ${event} from start to end. How many **minutes** long is the ${event}?`,
    picture: drawTimeline(interval),
    distractors: [
      ...fields.distractors,
      applyMixedUnitsNotConverted([
        firstJump.duration,
        hourJump.duration / MINUTES_PER_HOUR,
        lastJump.duration,
      ]),
    ],
    clue: 'The middle jump is in hours. Change it to minutes before you add.',
  });
}

export function createEndClockQuestion(random) {
  const { opening, continuation, ending, ...situation } = random.pickInRotation(TIMER_SITUATIONS);
  const interval = pickInterval(random, situation);
  const { start, end, duration } = interval;
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: end,
    distractors: [applyKeywordOperationInverted(start, '+', duration)],
    wrongOptions: [end - MINUTES_PER_HOUR, end + 10],
  });
  return createTapFigureQuestion({
    prompt: `${opening} at ${formatTimeOfDay(start)} ${continuation} for ${formatDuration(duration)}. Tap the clock that shows when ${ending}.`,
    figure: drawClockPanels({ times: options }),
    answer,
    distractors,
    clue: `How many of the ${duration} minutes does it take to reach the next full hour?`,
    steps: [
      ...explainCounting(interval),
      `Check both hands. Clock ${answer} shows ${formatClockTime(end)}.`,
    ],
  });
}
