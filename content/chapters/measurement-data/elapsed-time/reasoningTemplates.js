import {
  capitalizeText,
  createClaimQuestion,
  createRange,
  createTapFigureQuestion,
  formatClockTime,
  formatSum,
  formatTimeOfDay,
  getLetter,
  MINUTES_PER_HOUR,
  pickChild,
  sortBy,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { applyElapsedTimeComponentwise } from '../../../misconceptions/rules/measurement.js';
import { getMinutePart, pickInterval, splitIntoJumps } from './timeIntervals.js';
import { getDurationFields } from './timeWork.js';

const SCHEDULES = [
  {
    vehicle: 'train',
    names: ['Red', 'Blue', 'Green', 'Gold'],
    period: 'morning',
    startHours: [7, 8, 9, 10],
  },
  {
    vehicle: 'bus',
    names: ['Park', 'Zoo', 'Beach', 'Airport'],
    period: 'afternoon',
    startHours: [13, 14, 15, 16],
  },
  {
    vehicle: 'ferry',
    names: ['Otter', 'Gull', 'Seal', 'Pelican'],
    period: 'morning',
    startHours: [6, 7, 9, 10],
  },
  {
    vehicle: 'trolley',
    names: ['Hill', 'River', 'Harbor', 'Market'],
    period: 'afternoon',
    startHours: [13, 14, 15, 16],
  },
];

const findLongestTrip = (trips, getDuration) => sortBy(trips, getDuration).at(-1);
const getComponentwiseDuration = ({ start, end }) =>
  applyElapsedTimeComponentwise(start, end).response;

/** Picks `tripCount` distinct durations in minutes. The longest rotates in value and in index. */
function pickTripDurations(random, tripCount) {
  const longestDuration = random.pickInRotation([45, 55, 40, 50]);
  const longestIndex = random.pickInRotation(createRange(tripCount));
  return random
    .pickItems([5, 10, 15, 20], tripCount - 1)
    .map((difference) => longestDuration - difference)
    .toSpliced(longestIndex, 0, longestDuration);
}

export function createLongestTripQuestion(random) {
  const { vehicle, names, period, startHours } = random.pickInRotation(SCHEDULES);
  const durations = pickTripDurations(random, names.length);
  const trips = names.map((name, index) => ({
    name,
    letter: getLetter(index),
    ...pickInterval(random, { startHours: [startHours[index]], durations: [durations[index]] }),
  }));
  const longestTrip = findLongestTrip(trips, (trip) => trip.duration);
  const explainTrip = (trip) =>
    `${trip.name}: ${formatSum(splitIntoJumps(trip).map((jump) => jump.duration))} = ${trip.duration} minutes.`;
  return createTapFigureQuestion({
    prompt: `Here is the ${period} ${vehicle} schedule. Tap the trip that takes the **longest**.`,
    figure: drawDataTable({
      headers: [capitalizeText(vehicle), 'Leaves', 'Arrives'],
      rows: trips.map(({ name, start, end }) => [
        name,
        formatClockTime(start),
        formatClockTime(end),
      ]),
      tapTarget: 'row',
    }),
    answer: longestTrip.letter,
    distractors: [
      {
        response: findLongestTrip(trips, getComponentwiseDuration).letter,
        misconceptionId: 'elapsed-time-componentwise',
      },
    ],
    clue: 'Each trip passes a full hour. Count the minutes before it and the minutes after it.',
    steps: [
      'For each trip, add the minutes before and after the full hour.',
      ...trips.map(explainTrip),
      `The ${longestTrip.name} ${vehicle} takes the longest.`,
    ],
  });
}

export function createDurationClaimQuestion(random) {
  const child = pickChild(random);
  const duration = random.pickInRotation([25, 30, 35, 45, 50]);
  const interval = pickInterval(random, { startHours: [8, 13, 15, 16, 18], durations: [duration] });
  const { answer, distractors, clue, steps } = getDurationFields(interval);
  const [componentwiseResult, base100Result] = distractors.map(({ response }) => response);
  const [startMinute, endMinute] = [interval.start, interval.end].map(getMinutePart);
  const [startDigits, endDigits] = [interval.start, interval.end].map((time) =>
    formatClockTime(time).replace(':', ''),
  );
  const workByResult = {
    [answer]: `${MINUTES_PER_HOUR - startMinute} + ${endMinute}`,
    [startMinute + endMinute]: `${startMinute} + ${endMinute}`,
    [componentwiseResult]: `${MINUTES_PER_HOUR} + ${startMinute - endMinute}`,
    [base100Result]: `${endDigits} − ${startDigits}`,
  };
  const claim = random.pickInRotation([base100Result, answer, componentwiseResult, base100Result]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “From ${formatTimeOfDay(interval.start)} to ${formatTimeOfDay(interval.end)} is ${claim} minutes.”`,
    formatStatement: (result) => `It is ${workByResult[result]}, or ${result} minutes.`,
    answer,
    distractors,
    wrongChoices: [startMinute + endMinute],
    clue,
    steps,
  });
}
