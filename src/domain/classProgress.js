// Summarizes several players from their cached fields. Nothing here loads an attempt.
import { getAssignmentStatus, getUnfinishedAssignments } from './assignments.js';
import { groupBy, sortBy } from './collections.js';
import { isChapterPlayable } from './entitlements.js';
import { getNeedChapter, getNeeds } from './needs.js';
import { getLastPlayed, getMasteryPercentage } from './progress.js';

export const MIN_CLASS_SIZE = 2;
const MIN_GROUP_SIZE = 2;

/**
 * @returns {{ themePercentages: object, lastPlayed: string | null, needCount: number, needsAdult: boolean }}
 *   `themePercentages` is keyed by theme id, and `lastPlayed` is an ISO timestamp.
 */
export function getClassRow(player, library) {
  const percentageEntries = library.themes.map(({ id }) => [
    id,
    getMasteryPercentage(player, library.getThemeChapters(id)),
  ]);
  return {
    themePercentages: Object.fromEntries(percentageEntries),
    lastPlayed: getLastPlayed(player),
    needCount: getNeeds(player, 'active', library).length,
    needsAdult: getUnfinishedAssignments(player).map(getAssignmentStatus).includes('needsAdult'),
  };
}

/** Returns the chapter that suits the most `members`. It is locked only if all of theirs are. */
function getGroupChapter(members, context) {
  const chapters = members.map(({ need, player }) => getNeedChapter(need, player, context));
  const countMembers = (chapter) => chapters.filter(({ id }) => id === chapter.id).length;
  const rankedChapters = sortBy(chapters, (chapter) => -countMembers(chapter));
  const isPlayable = (chapter) => isChapterPlayable(chapter, context.entitlements);
  return rankedChapters.find(isPlayable) ?? rankedChapters[0];
}

/**
 * Groups the players who share an active need, largest group first.
 * @param {{ library, entitlements }} context
 * @returns {Array<{ misconception: object, chapter: object, players: Array }>}
 */
export function getNeedGroups(players, context) {
  const allMembers = players.flatMap((player) =>
    getNeeds(player, 'active', context.library).map((need) => ({ player, need })),
  );
  const groups = [...groupBy(allMembers, ({ need }) => need.misconceptionId)]
    .filter(([, members]) => members.length >= MIN_GROUP_SIZE)
    .map(([misconceptionId, members]) => ({
      misconception: context.library.getMisconception(misconceptionId),
      chapter: getGroupChapter(members, context),
      players: members.map(({ player }) => player),
    }));
  return sortBy(groups, (group) => -group.players.length);
}
