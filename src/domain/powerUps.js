import { pickRandomItem } from './collections.js';

export const POWER_UP_TYPES = ['fiftyFifty', 'secondChance', 'skip'];
export const MAX_POWER_UP_COUNT = 9;
export const STREAK_LENGTH_FOR_AWARD = 5;

export function addPowerUps(powerUps, type, count) {
  return { ...powerUps, [type]: powerUps[type] + count };
}

/** Adds one power-up of a random type below the cap. `type` is null when all three are full. */
export function awardPowerUp(powerUps, getRandom) {
  const availableTypes = POWER_UP_TYPES.filter((type) => powerUps[type] < MAX_POWER_UP_COUNT);
  if (availableTypes.length === 0) return { powerUps, type: null };
  const type = pickRandomItem(availableTypes, getRandom);
  return { powerUps: addPowerUps(powerUps, type, 1), type };
}
