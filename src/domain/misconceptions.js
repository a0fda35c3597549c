import { isAnswered } from './attempts.js';
import { haveDaysElapsed } from './calendarDays.js';
import { groupBy, sumBy } from './collections.js';
import { isTypedQuestion } from './grading.js';

const WINDOW_LENGTH = 8;
const TYPED_MATCH_POINTS = 2;
const CHOSEN_MATCH_POINTS = 1;
const MIN_NEED_POINTS = 4;
const MIN_MATCHED_QUESTION_COUNT = 2;
const MAX_EXAMPLE_COUNT = 3;
export const RESOLVING_STREAK_LENGTH = 4;

/** Returns the ids of the misconceptions that a wrong answer to `question` could show. */
export function getTestedMisconceptionIds(question) {
  return [...new Set(question.misconceptionResponses.map((entry) => entry.misconceptionId))];
}

function hadWrongAnswer(attempt) {
  return !attempt.correct || attempt.powerUpUsed === 'secondChance';
}

function isEnoughEvidence(matches, recentAttempts, questionsById) {
  const points = sumBy(matches, ({ questionId }) =>
    isTypedQuestion(questionsById[questionId]) ? TYPED_MATCH_POINTS : CHOSEN_MATCH_POINTS,
  );
  return (
    points >= MIN_NEED_POINTS &&
    new Set(matches.map((match) => match.questionId)).size >= MIN_MATCHED_QUESTION_COUNT &&
    matches.length > recentAttempts.filter(hadWrongAnswer).length / 2
  );
}

function countsTowardResolving(attempt, need) {
  const isUnaided = !attempt.clued && attempt.powerUpUsed === 'none' && !attempt.calculatorUsed;
  return attempt.correct && isUnaided && haveDaysElapsed(1, need.updatedAt, attempt.answeredAt);
}

function createActiveNeed(matches, recentAttempts) {
  const latestMatch = matches.at(-1);
  return {
    misconceptionId: latestMatch.misconceptionId,
    status: 'active',
    updatedAt: latestMatch.answeredAt,
    sequenceNumber: latestMatch.sequenceNumber,
    matchCount: matches.length,
    attemptCount: recentAttempts.length,
    examples: matches.slice(-MAX_EXAMPLE_COUNT).map((match) => ({
      attemptId: match.id,
      questionId: match.questionId,
      response: match.firstResponse ?? match.response,
    })),
  };
}

function resolveNeed(need, { answeredAt, sequenceNumber }) {
  return { ...need, status: 'resolved', updatedAt: answeredAt, sequenceNumber };
}

/** @param {Array} attempts The attempts that could show the misconception, oldest first. */
function replayAttempts({ misconceptionId, attempts, questionsById, knownNeed }) {
  const isCovered = (attempt) => attempt.sequenceNumber <= knownNeed?.sequenceNumber;
  const isMatch = (attempt) => attempt.misconceptionId === misconceptionId;
  const streakQuestionIds = new Set();
  let need = knownNeed;
  let recentAttempts =
    need?.status === 'active' ? attempts.filter(isCovered).slice(-need.attemptCount) : [];

  for (const attempt of attempts.filter((candidate) => !isCovered(candidate))) {
    const isActive = need?.status === 'active';
    recentAttempts = [...recentAttempts, attempt].slice(-WINDOW_LENGTH);

    if (isActive && countsTowardResolving(attempt, need)) streakQuestionIds.add(attempt.questionId);
    else streakQuestionIds.clear();

    if (streakQuestionIds.size === RESOLVING_STREAK_LENGTH) {
      need = resolveNeed(need, attempt);
      // A relapse needs evidence of its own.
      recentAttempts = [];
    } else if (isMatch(attempt)) {
      const matches = recentAttempts.filter(isMatch);
      if (isActive || isEnoughEvidence(matches, recentAttempts, questionsById)) {
        need = createActiveNeed(matches, recentAttempts);
      }
    }
  }
  return need;
}

/**
 * Finds the misconceptions that a player shows or has overcome. docs/learning-needs.md has the rules.
 * @param {Array} attempts Oldest first.
 * @param {object} questionsById An attempt at a question that is not in it is ignored.
 * @param {Array} [knownNeeds] An earlier result to continue from. Old attempts are pruned, and a
 *   need must outlive the attempts that revealed it.
 * @returns {Array<{ misconceptionId, status: 'active' | 'resolved', updatedAt, sequenceNumber, matchCount, attemptCount, examples }>}
 */
export function detectMisconceptions(attempts, questionsById, knownNeeds = []) {
  const observations = attempts
    // A null response is "I haven't learned this yet", which shows no way of thinking.
    .filter((attempt) => isAnswered(attempt) && attempt.response !== null)
    .filter((attempt) => questionsById[attempt.questionId])
    .flatMap((attempt) =>
      getTestedMisconceptionIds(questionsById[attempt.questionId]).map((id) => ({ id, attempt })),
    );
  const needsById = new Map(knownNeeds.map((need) => [need.misconceptionId, need]));
  for (const [misconceptionId, group] of groupBy(observations, ({ id }) => id)) {
    const need = replayAttempts({
      misconceptionId,
      attempts: group.map(({ attempt }) => attempt),
      questionsById,
      knownNeed: needsById.get(misconceptionId),
    });
    if (need) needsById.set(misconceptionId, need);
  }
  return [...needsById.values()];
}
