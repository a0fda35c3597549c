import { endOfDay } from 'date-fns/endOfDay';
import { isNameUsed, isSameName, MAX_PLAYER_COUNT } from '../players.js';
import { getUniqueName } from '../uniqueName.js';
import { getPlayerIds } from './progressMerge.js';

function findSameChild(importedPlayer, profiles) {
  const importedIds = getPlayerIds(importedPlayer);
  return (
    profiles.find((profile) => profile.id === importedPlayer.id) ??
    profiles.find((profile) => getPlayerIds(profile).some((id) => importedIds.includes(id)))
  );
}

/**
 * Finds the local player, if any, that each imported player corresponds to.
 * @returns {Array<{ matchedBy: 'id' | 'name' | null, localProfile: object | null }>}
 */
export function matchPlayers(importedPlayers, profiles) {
  const idMatches = importedPlayers.map((player) => findSameChild(player, profiles));
  // A local player who has an entry in the backup is a different child from its other entries.
  const unmatchedProfiles = profiles.filter((profile) => !idMatches.includes(profile));
  return importedPlayers.map((player, index) => {
    if (idMatches[index]) return { matchedBy: 'id', localProfile: idMatches[index] };
    const localProfile = unmatchedProfiles.find(({ name }) => isSameName(name, player.name));
    return localProfile
      ? { matchedBy: 'name', localProfile }
      : { matchedBy: null, localProfile: null };
  });
}

/** Returns the latest timestamp in a progress if it is after the day of `now`, or else null. */
export function findFutureTimestamp({ player, histories }, now) {
  const timestamps = [
    player.createdAt,
    ...player.assignments.map((assignment) => assignment.createdAt),
    ...Object.values(histories).flatMap(({ attempts, quizRecords }) => [
      ...attempts.map((attempt) => attempt.answeredAt),
      ...quizRecords.map((record) => record.finishedAt),
    ]),
  ];
  const latestTimestamp = timestamps.reduce((latest, other) => (other > latest ? other : latest));
  return new Date(latestTimestamp) > endOfDay(now) ? latestTimestamp : null;
}

function getAction({ matchedBy, isLocalUnavailable, choice }) {
  if (isLocalUnavailable) return 'skipUnavailable';
  if (matchedBy === 'id' || choice === 'sameChild') return 'merge';
  return matchedBy === null || choice === 'keepBoth' ? 'add' : 'ask';
}

/**
 * Decides what an import does with each player of a backup.
 * @param {Array<{ progress, matchedBy, isLocalUnavailable, choice: 'sameChild' | 'keepBoth' | null }>} entries
 * @param {Array} profiles Everyone on this device.
 * @returns {Array} The entries, each with the `name` that an added player gets, and an `action`:
 *   `add`, `merge`, `ask`, `skipUnavailable` or `skipOverLimit`.
 */
export function planImport(entries, profiles) {
  const usedNames = profiles.map((profile) => profile.name);
  const importedNames = entries.map((entry) => entry.progress.player.name);
  return entries.map((entry) => {
    const step = { ...entry, action: getAction(entry), name: entry.progress.player.name };
    if (step.action !== 'add') return step;
    if (usedNames.length >= MAX_PLAYER_COUNT) return { ...step, action: 'skipOverLimit' };

    const name = isNameUsed(step.name, usedNames)
      ? getUniqueName(step.name, [...usedNames, ...importedNames])
      : step.name;
    usedNames.push(name);
    return { ...step, name };
  });
}

export function isImportStep({ action }) {
  return action === 'add' || action === 'merge';
}
