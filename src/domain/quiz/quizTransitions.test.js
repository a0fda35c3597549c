import * as fc from 'fast-check';
import {
  buildLibrary,
  CORRECT_RESPONSE,
  MISCONCEPTION_ID,
  MISCONCEPTION_RESPONSE,
  PROPERTY_OPTIONS,
  WRONG_RESPONSE,
} from '../../../test/support/domainBuilders.js';
import {
  applySteps,
  context,
  createAnswerSteps,
  createPowerUpStep,
  createSubmitStep,
  DIAGNOSTIC_PLAN,
  questions,
  startSampleQuiz,
} from '../../../test/support/quizBuilders.js';
import { isAnswered, sortBySequence } from '../attempts.js';
import { createRange, sumBy } from '../collections.js';
import { POWER_UP_TYPES } from '../powerUps.js';
import { getQuizPosition, getVisibleChoices } from './quizQueries.js';
import {
  advanceQuiz,
  declineSecondChance,
  markAidUsed,
  resumeQuiz,
  submitNotLearned,
} from './quizTransitions.js';

const submitCorrect = createSubmitStep(CORRECT_RESPONSE);
const submitWrong = createSubmitStep(WRONG_RESPONSE);
const [spendFiftyFifty, spendSecondChance, spendSkip] = POWER_UP_TYPES.map(createPowerUpStep);
const openClue = (player) => markAidUsed(player, 'clued');
const playSteps = (steps, options) =>
  applySteps(startSampleQuiz({ powerUpCount: 2, ...options }), steps);

describe('Check', () => {
  it('records nothing for an invalid response', () => {
    expect(playSteps([createSubmitStep('')]).quiz.attempts).toEqual([]);
  });

  it.each(['clued', 'calculatorUsed'])('records %s on that question only', (aid) => {
    const { quiz } = playSteps([(player) => markAidUsed(player, aid), ...createAnswerSteps(2)]);

    expect(quiz.attempts.map((attempt) => attempt[aid])).toEqual([true, false]);
  });
});

it.each([
  { name: 'Check', steps: [submitCorrect] },
  { name: 'Next', steps: [submitCorrect, advanceQuiz] },
  { name: 'Fifty-fifty', steps: [spendFiftyFifty] },
  { name: 'Second chance', steps: [submitWrong, spendSecondChance] },
  { name: 'Show me how', steps: [submitWrong, declineSecondChance] },
  { name: 'the last Check', steps: [...createAnswerSteps(9), submitCorrect] },
])('ignores a repeat of $name', ({ steps }) => {
  const player = playSteps(steps);

  expect(applySteps(player, steps.slice(-1))).toBe(player);
});

it('shuffles the choices at each presentation', () => {
  const answerIndexes = createRange(40).map(() =>
    getVisibleChoices(questions[0], startSampleQuiz().quiz.current).indexOf(CORRECT_RESPONSE),
  );

  expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
});

describe('Fifty-fifty', () => {
  it('leaves the answer and one wrong choice', () => {
    const choices = getVisibleChoices(questions[0], playSteps([spendFiftyFifty]).quiz.current);

    expect(choices.map((choice) => choice === CORRECT_RESPONSE).sort()).toEqual([false, true]);
  });

  it('is not spent on a numeric question', () => {
    expect(playSteps([...createAnswerSteps(1), spendFiftyFifty]).powerUps.fiftyFifty).toBe(2);
  });
});

describe('Second chance', () => {
  it.each([
    { name: 'with one in stock', steps: [], expectedPhase: 'offeringSecondChance' },
    {
      name: 'with none in stock',
      steps: [],
      options: { powerUpCount: 0 },
      expectedPhase: 'answered',
    },
    { name: 'after Fifty-fifty', steps: [spendFiftyFifty], expectedPhase: 'answered' },
    {
      name: 'on the second try',
      steps: [submitWrong, spendSecondChance],
      expectedPhase: 'answered',
    },
  ])('a wrong Check $name leads to $expectedPhase', ({ steps, options, expectedPhase }) => {
    expect(playSteps([...steps, submitWrong], options).quiz.current.phase).toBe(expectedPhase);
  });

  it('is not spent before a wrong Check', () => {
    expect(playSteps([spendSecondChance]).powerUps.secondChance).toBe(2);
  });

  it('records one attempt, with the last verdict and the first misconception', () => {
    const { quiz } = playSteps([
      createSubmitStep(MISCONCEPTION_RESPONSE),
      spendSecondChance,
      submitCorrect,
    ]);

    expect(quiz.attempts).toMatchObject([
      { correct: true, misconceptionId: MISCONCEPTION_ID, powerUpUsed: 'secondChance' },
    ]);
  });
});

describe('Skip', () => {
  it('records a skip attempt and presents another question', () => {
    expect(playSteps([spendSkip]).quiz).toMatchObject({
      attempts: [{ questionId: questions[0].id, powerUpUsed: 'skip' }],
      current: { questionId: questions[1].id },
    });
  });

  it('keeps the position', () => {
    expect(getQuizPosition(playSteps([spendSkip]).quiz)).toEqual({ number: 1, total: 10 });
  });

  it('allows a power-up on the replacement', () => {
    expect(playSteps([spendSkip, spendSkip]).powerUps.skip).toBe(0);
  });

  it('is not spent without a spare question', () => {
    expect(
      playSteps([spendSkip], { plan: { questions: questions.slice(0, 10) } }).powerUps.skip,
    ).toBe(2);
  });
});

describe('a check-up', () => {
  it('allows no clue or power-up', () => {
    const player = playSteps([], { plan: DIAGNOSTIC_PLAN });

    expect(applySteps(player, [openClue, spendFiftyFifty, spendSkip])).toBe(player);
  });

  it('records "not learned" as a null response', () => {
    expect(playSteps([submitNotLearned], { plan: DIAGNOSTIC_PLAN }).quiz.attempts).toMatchObject([
      { response: null, correct: false },
    ]);
  });
});

describe('after any sequence of transitions', () => {
  const steps = [
    submitCorrect,
    submitCorrect,
    submitWrong,
    spendFiftyFifty,
    spendSecondChance,
    spendSkip,
    openClue,
    submitNotLearned,
    declineSecondChance,
    advanceQuiz,
    advanceQuiz,
  ];
  const playerArbitrary = fc
    .tuple(fc.array(fc.constantFrom(...steps), { maxLength: 120, size: 'max' }), fc.nat(9))
    .map(([randomSteps, powerUpCount]) => ({
      player: playSteps(randomSteps, { powerUpCount }),
      powerUpCount,
    }));
  const assertInvariant = (checkInvariant) =>
    fc.assert(fc.property(playerArbitrary, checkInvariant), PROPERTY_OPTIONS);

  it('the stock equals the initial stock, plus awards, minus uses', () => {
    assertInvariant(({ player: { quiz, powerUps }, powerUpCount }) => {
      const uses = [...quiz.attempts, quiz.current].filter(
        ({ powerUpUsed }) => powerUpUsed !== 'none',
      );
      const useCount = new Set(uses.map(({ questionId }) => questionId)).size;
      const awardCount = quiz.awards.filter(({ type }) => type !== null).length;
      expect(sumBy(Object.values(powerUps))).toBe(3 * powerUpCount + awardCount - useCount);
    });
  });

  it('each power-up count is from 0 to 9', () => {
    assertInvariant(({ player }) => {
      expect(createRange(10)).toEqual(expect.arrayContaining(Object.values(player.powerUps)));
    });
  });

  it('no question has two attempts', () => {
    assertInvariant(({ player: { quiz } }) => {
      expect(new Set(quiz.attempts.map(({ questionId }) => questionId)).size).toBe(
        quiz.attempts.length,
      );
    });
  });

  it('attempts are in sequence order, although the clock has not advanced', () => {
    assertInvariant(({ player: { quiz } }) => {
      expect(sortBySequence(quiz.attempts)).toEqual(quiz.attempts);
    });
  });

  it('the quiz finishes with exactly ten answers', () => {
    assertInvariant(({ player }) => {
      const { quiz } = applySteps(player, createAnswerSteps(12));
      expect([quiz.finishedAt, quiz.attempts.filter(isAnswered).length]).toEqual([
        context.now.toISOString(),
        10,
      ]);
    });
  });
});

describe('resumeQuiz, after the current and the next question have left the bank', () => {
  it.each([
    { name: 'before Check', steps: [] },
    { name: 'at an explanation', steps: [submitCorrect] },
    { name: 'at a second-chance offer', steps: [submitWrong] },
    {
      name: 'between the tries of the last question',
      steps: [...createAnswerSteps(9), submitWrong, spendSecondChance],
    },
  ])('finishes a quiz that stopped $name, asking neither', ({ steps }) => {
    const player = playSteps(steps);
    const removedIds = [player.quiz.current.questionId, player.quiz.queuedQuestionIds[0]];
    const library = buildLibrary([
      { id: 'first', questions: questions.filter(({ id }) => !removedIds.includes(id)) },
    ]);
    const resumedPlayer = resumeQuiz(player, { ...context, library });
    const { current, queuedQuestionIds } = resumedPlayer.quiz;

    expect(
      [current.questionId, ...queuedQuestionIds].filter((id) => removedIds.includes(id)),
    ).toEqual([]);
    expect(applySteps(resumedPlayer, createAnswerSteps(12)).quiz.attempts).toHaveLength(10);
  });
});
