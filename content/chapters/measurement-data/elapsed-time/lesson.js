import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawClocks } from '../../../figures/clock/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { createInterval, createTime, splitIntoJumps } from './timeIntervals.js';
import { drawTimeline } from './timeWork.js';

const TRAIN_RIDE = createInterval(createTime(14, 45), 35);
const NOON_TRIP = createInterval(createTime(11, 40), 90);
const STATION_WALK = createInterval(createTime(7, 30), 40);

export default {
  blocks: [
    createTextBlock(
      'All aboard! Your train leaves at 2:45 p.m. It picks up a friend at 3:00 and reaches the city at 3:20. How long is your ride? The time from a start to an end is called **elapsed time**.',
    ),
    createFigureBlock({
      picture: drawClocks({
        clocks: [
          { time: TRAIN_RIDE.start, caption: 'Leaves at 2:45' },
          { time: TRAIN_RIDE.end, caption: 'Arrives at 3:20', elapsedMinutes: TRAIN_RIDE.duration },
        ],
      }),
      caption:
        'The shading shows the path of the minute hand. It passes the 12, where a new hour begins.',
    }),
    createTextBlock(
      'The minutes start over at every full hour. That makes a full hour a good place to stop. Break the ride into easy jumps, and add them up.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        min: TRAIN_RIDE.start,
        max: TRAIN_RIDE.end,
        intervalCount: 7,
        labelFormat: 'time',
        labeledTicks: [TRAIN_RIDE.start, createTime(15, 0), TRAIN_RIDE.end],
        jumps: splitIntoJumps(TRAIN_RIDE).map(({ start, end, duration }) => ({
          from: start,
          to: end,
          label: `${duration} min`,
        })),
      }),
      caption: 'Jump to 3:00, and then on to 3:20. The ride takes 15 + 20 = 35 minutes.',
    }),
    createTextBlock('A quick sketch works too. Draw the jumps any size, and label each one.'),
    createExampleBlock({
      problem: 'Another trip lasts from 9:50 a.m. to 12:15 p.m. How many minutes is that?',
      picture: drawTimeline(createInterval(createTime(9, 50), 145)),
      steps: [
        'Jump to the next full hour. It is 10 minutes to 10:00.',
        'Jump by whole hours. It is 2 hours, or 120 minutes, to 12:00.',
        'Jump the last 15 minutes. Then add: 10 + 120 + 15 = **145 minutes**.',
      ],
    }),
    createExampleBlock({
      problem:
        'A train leaves at 11:40 a.m. The trip takes 1 hour 30 minutes. When does it arrive?',
      picture: drawTimeline(NOON_TRIP, { hiddenTime: NOON_TRIP.end }),
      steps: [
        'Jump ahead 20 minutes to 12:00. That is noon, when a.m. changes to p.m.',
        'Jump 1 hour. After 12, the hours start over, so it is 1:00.',
        'There are 10 minutes still to go. The train arrives at **1:10 p.m.**',
      ],
    }),
    createExampleBlock({
      problem:
        'You must be at the station at 8:10. The walk takes 40 minutes. When should you leave?',
      picture: drawTimeline(STATION_WALK, { hiddenTime: STATION_WALK.start, isBackward: true }),
      steps: [
        'You know the end time, so jump backward.',
        'Go back 10 minutes to 8:00. There are 30 minutes still to go.',
        'Go back 30 more minutes. Leave at **7:30**.',
      ],
    }),
    createWatchOutBlock(
      'From 2:45 to 3:20, the hour changes from 2 to 3. But a whole hour has not gone by! Subtracting 320 − 245 will not work either, because an hour has 60 minutes, not 100. Use jumps.',
    ),
  ],
  summary: [
    'Elapsed time is the time from a start to an end.',
    'Jump to the next full hour, then by whole hours, then by the minutes that are left.',
    'Add the jumps. Count each hour as 60 minutes.',
    'Jump forward to find an end time, and backward to find a start time.',
  ],
};
