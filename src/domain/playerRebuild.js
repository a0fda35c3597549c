import { refreshChapterSummaries } from './chapterSummary.js';
import { refreshNeeds } from './needs.js';

/** Recomputes everything that `player` caches from all of its chapter histories. */
export function rebuildPlayerCaches(player, historiesByChapterId, library) {
  const sequenceNumbers = Object.values(historiesByChapterId).map(
    (history) => history.attempts.at(-1)?.sequenceNumber ?? 0,
  );
  const lastSequenceNumber = Math.max(player.lastSequenceNumber, ...sequenceNumbers);
  const summarizedPlayer = refreshChapterSummaries(player, historiesByChapterId, library);
  return { ...refreshNeeds(summarizedPlayer, historiesByChapterId, library), lastSequenceNumber };
}
