export const MAX_PLAYER_COUNT = 50;
export const MAX_NAME_LENGTH = 20;
export const PLAYER_LIMIT_MESSAGE = `This device holds up to ${MAX_PLAYER_COUNT} players. A grown-up can delete one to make room.`;

export const AVATAR_IDS = (
  'fox frog bear cat dog rabbit panda owl lion tiger koala pig monkey penguin mouse elephant ' +
  'chick cow raccoon unicorn dragon octopus robot alien'
).split(' ');

// Soft hyphens, zero-width spaces and direction marks arrive with pasted text. The zero-width
// joiner and non-joiner are kept, because emoji and several scripts need them.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{M}]/u;

export function normalizeName(name) {
  return name
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Ignores letter case, and the apostrophe style that differs between keyboards. */
export function isSameName(firstName, secondName) {
  const getNameKey = (name) => normalizeName(name).toLowerCase().toUpperCase().replaceAll('’', "'");
  return getNameKey(firstName) === getNameKey(secondName);
}

export function isNameUsed(name, usedNames) {
  return usedNames.some((usedName) => isSameName(usedName, name));
}

/** Returns the message to show beside `name`, or null when it is valid. */
export function getNameError(name, otherNames) {
  const normalizedName = normalizeName(name);
  if (!VISIBLE_CHARACTER_PATTERN.test(normalizedName)) return 'Type a name first';
  if ([...normalizedName].length > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer`;
  }
  if (isNameUsed(name, otherNames)) return 'Name already used';
  return null;
}

export function sortPlayersByName(players) {
  return [...players].sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns an avatar that the fewest of `players` use, so that classmates look different. */
export function getLeastUsedAvatarId(players) {
  const useCounts = AVATAR_IDS.map(
    (avatarId) => players.filter((player) => player.avatarId === avatarId).length,
  );
  return AVATAR_IDS[useCounts.indexOf(Math.min(...useCounts))];
}

/** Returns the fields that identify a player, without any progress. */
export function getProfile({ id, name, avatarId, createdAt }) {
  return { id, name, avatarId, createdAt };
}

export function createPlayer(profile) {
  return {
    ...getProfile(profile),
    autoReadOn: false,
    powerUps: { fiftyFifty: 0, secondChance: 0, skip: 0 },
    lastChapterId: null,
    lastSequenceNumber: 0,
    chapterSummaries: {},
    needs: [],
    assignments: [],
    diagnosticResults: [],
    quiz: null,
    previousQuiz: null,
  };
}
