import { createRange, pickRandomItem } from './collections.js';

export const MAX_GATE_MISS_COUNT = 3;
export const GATE_BACKGROUND_TIMEOUT_MS = 60_000;

const GATE_FACTORS = createRange(100).filter((factor) => factor >= 12 && factor % 10 !== 0);

/** Draws a multiplication of two factors from 12 to 99, neither a multiple of 10. */
export function createGateQuestion(getRandom) {
  const firstFactor = pickRandomItem(GATE_FACTORS, getRandom);
  const secondFactor = pickRandomItem(GATE_FACTORS, getRandom);
  return { firstFactor, secondFactor, product: firstFactor * secondFactor };
}
