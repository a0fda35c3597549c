// Needs are replayed from attempts, but old attempts are pruned, so a merge also uses the needs
// that each device observed. docs/storage.md has the rules.
import isEqual from 'fast-deep-equal';
import { isAnswered } from '../attempts.js';
import { groupBy, sortBy } from '../collections.js';

/**
 * Returns the needs that came from play. Those that a merge derived depend on which backups it had
 * seen, so using them would make the next merge depend on the import order.
 */
function getObservedNeeds({ needs, needsBeforeMerge, lastSequenceNumber }) {
  return needsBeforeMerge?.sequenceNumber === lastSequenceNumber ? needsBeforeMerge.needs : needs;
}

/** Returns the latest observed need for each misconception, sorted by misconception id. */
export function mergeObservedNeeds(players) {
  const needs = sortBy(players.flatMap(getObservedNeeds), (need) => need.examples.at(-1).attemptId);
  const orderedNeeds = sortBy(needs, (need) => need.sequenceNumber);
  const needsById = new Map(orderedNeeds.map((need) => [need.misconceptionId, need]));
  return sortBy(needsById.values(), (need) => need.misconceptionId);
}

function hasPrunedAttempts({ attempts, quizRecords }) {
  const attemptsByQuizId = groupBy(attempts.filter(isAnswered), (attempt) => attempt.quizId);
  return quizRecords.some(
    ({ id, questionCount }) => (attemptsByQuizId.get(id)?.length ?? 0) < questionCount,
  );
}

/** Returns those of `needs` that a replay could miss, because some of their evidence is pruned. */
export function getUnreplayableNeeds(needs, historiesByChapterId, library) {
  const entries = Object.entries(historiesByChapterId);
  const attemptIds = new Set(entries.flatMap(([, { attempts }]) => attempts.map(({ id }) => id)));
  const prunedMisconceptionIds = new Set(
    entries
      .filter(([, history]) => hasPrunedAttempts(history))
      .flatMap(([chapterId]) => library.getChapter(chapterId)?.misconceptionIds ?? []),
  );
  return needs.filter(
    ({ misconceptionId, examples }) =>
      prunedMisconceptionIds.has(misconceptionId) ||
      examples.some((example) => !attemptIds.has(example.attemptId)),
  );
}

/** Keeps `observedNeeds` on the merged `player` for the next merge, if its needs differ from them. */
export function recordObservedNeeds(player, observedNeeds) {
  const { needsBeforeMerge: _previousValue, ...fields } = player;
  if (isEqual(player.needs, observedNeeds)) return fields;
  return {
    ...fields,
    needsBeforeMerge: { sequenceNumber: player.lastSequenceNumber, needs: observedNeeds },
  };
}
