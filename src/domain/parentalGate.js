import { createRange, pickRandomItem } from './collections.js';

export const MAX_GATE_MISS_COUNT = 3;
export const GATE_BACKGROUND_TIMEOUT_MS = 60_000;
export const PIN_LENGTH = 4;
export const RECOVERY_CODE_LENGTH = 8;

const GATE_FACTORS = createRange(100).filter((factor) => factor >= 12 && factor % 10 !== 0);

/** Draws a multiplication of two factors from 12 to 99, neither a multiple of 10. */
export function createGateQuestion(getRandom) {
  const firstFactor = pickRandomItem(GATE_FACTORS, getRandom);
  const secondFactor = pickRandomItem(GATE_FACTORS, getRandom);
  return { firstFactor, secondFactor, product: firstFactor * secondFactor };
}

/** Derives the code's digits from the last group of a version 4 `uuid`: 48 secure random bits. */
export function createRecoveryCode(uuid) {
  const randomInteger = Number.parseInt(uuid.split('-').at(-1), 16);
  return String(randomInteger % 10 ** RECOVERY_CODE_LENGTH).padStart(RECOVERY_CODE_LENGTH, '0');
}

/** Gives "1234 5678" for "12345678". */
export function formatRecoveryCode(recoveryCode) {
  return recoveryCode.match(/\d{4}/g).join(' ');
}
