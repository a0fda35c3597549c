/**
 * Returns the number that orders a new attempt after all earlier ones. It follows the clock, so
 * that two devices' histories interleave, but still increases when the clock moves back.
 */
export function getNextSequenceNumber(lastSequenceNumber, now) {
  return Math.max(lastSequenceNumber + 1, now.getTime());
}

/** Returns a copy of attempts or quiz records, oldest first. The id breaks ties across devices. */
export function sortBySequence(records) {
  return [...records].sort(
    (first, second) =>
      first.sequenceNumber - second.sequenceNumber || (first.id < second.id ? -1 : 1),
  );
}

/** Keeps the latest of the `records` that share a key. The result is oldest first. */
export function keepLatestBy(records, getKey) {
  const recordsByKey = new Map(sortBySequence(records).map((record) => [getKey(record), record]));
  return sortBySequence(recordsByKey.values());
}

export function isAnswered(attempt) {
  return attempt.powerUpUsed !== 'skip';
}

export function countAnswered(attempts) {
  return attempts.filter(isAnswered).length;
}

export function countCorrect(attempts) {
  return attempts.filter((attempt) => attempt.correct).length;
}

/**
 * Returns a Map from question id to the attempt that mastery rests on: the latest one that is
 * neither a skip nor part of a check-up.
 * @param {Array} attempts Oldest first.
 */
export function getMasteryAttempts(attempts) {
  return new Map(
    attempts
      .filter((attempt) => isAnswered(attempt) && attempt.quizMode !== 'diagnostic')
      .map((attempt) => [attempt.questionId, attempt]),
  );
}
