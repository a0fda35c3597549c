import { createEndClockQuestion, createTimelineJumpsQuestion } from './conceptTemplates.js';
import {
  createAnalogClocksQuestion,
  createDigitalClocksQuestion,
  createEndTimeQuestion,
  createStartTimeQuestion,
} from './procedureTemplates.js';
import { createDurationClaimQuestion, createLongestTripQuestion } from './reasoningTemplates.js';
import {
  createActivityDurationQuestion,
  createMinutesLeftQuestion,
} from './wordProblemTemplates.js';

export default [
  {
    id: 'timeline-jumps',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createTimelineJumpsQuestion,
  },
  {
    id: 'analog-clocks',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createAnalogClocksQuestion,
  },
  { id: 'end-clock', difficulty: 2, questionCount: 4, createQuestion: createEndClockQuestion },
  {
    id: 'digital-clocks',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createDigitalClocksQuestion,
  },
  { id: 'end-time', difficulty: 2, questionCount: 4, createQuestion: createEndTimeQuestion },
  {
    id: 'duration-claim',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createDurationClaimQuestion,
  },
  {
    id: 'minutes-left',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createMinutesLeftQuestion,
  },
  {
    id: 'activity-duration',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createActivityDurationQuestion,
  },
  { id: 'start-time', difficulty: 3, questionCount: 4, createQuestion: createStartTimeQuestion },
  {
    id: 'longest-trip',
    difficulty: 3,
    questionCount: 4,
    createQuestion: createLongestTripQuestion,
  },
];
