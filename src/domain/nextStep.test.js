import {
  buildAssignment,
  buildLibrary,
  buildQuestions,
  createTimestamp,
} from '../../test/support/domainBuilders.js';
import { buildPlayer, createContext } from '../../test/support/progressBuilders.js';
import { getNextStep } from './nextStep.js';
import { startQuiz } from './quiz/quizTransitions.js';

const library = buildLibrary([{ id: 'first' }, { id: 'paid', free: false }]);
const context = { ...createContext(), library };
const plan = { mode: 'practice', chapterId: 'paid', questions: buildQuestions('paid') };
const diagnosticResults = [{ id: 'check-up', startChapterId: 'paid', sequenceNumber: 5 }];
const dueSummary = {
  sequenceNumber: 1,
  reviewSchedule: { stage: 0, startedAt: createTimestamp(-1) },
};

/** In priority order, with the player fields that make each step available. */
const STEPS = [
  { type: 'resume', fields: { quiz: startQuiz(buildPlayer(), plan, context).quiz } },
  { type: 'assignment', fields: { assignments: [buildAssignment({ chapterId: 'paid' })] } },
  { type: 'review', fields: { chapterSummaries: { paid: dueSummary } } },
  { type: 'startHere', fields: { diagnosticResults } },
  { type: 'lastChapter', fields: { lastChapterId: 'paid' } },
  { type: 'firstChapter', fields: {} },
];

function buildPlayerWithSteps(steps) {
  return buildPlayer(Object.assign({}, ...steps.map((step) => step.fields)));
}

it.each(STEPS)('offers $type before every later step', (step) => {
  const player = buildPlayerWithSteps(STEPS.slice(STEPS.indexOf(step)));

  expect(getNextStep(player, context).type).toBe(step.type);
});

it.each([
  { name: 'is locked', overrides: { entitlements: [] } },
  { name: 'has left the bank', overrides: { library: buildLibrary() } },
])('offers no step in a chapter that $name', ({ overrides }) => {
  expect(getNextStep(buildPlayerWithSteps(STEPS), { ...context, ...overrides })).toEqual({
    type: 'firstChapter',
    chapterId: 'first',
  });
});

it('drops an assignment after two quizzes below 8', () => {
  const player = buildPlayer({ assignments: [buildAssignment({ scores: [7, 3] })] });

  expect(getNextStep(player, context).type).toBe('firstChapter');
});

it('drops "Start here" once its chapter is played after the check-up', () => {
  const player = buildPlayer({
    diagnosticResults,
    chapterSummaries: { paid: { sequenceNumber: 6 } },
  });

  expect(getNextStep(player, context).type).toBe('firstChapter');
});
