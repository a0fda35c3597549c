/** Draws a number from 1 to `maxDistance` away from `roundNumber`, for an estimate to round back. */
export function drawNearbyNumber(random, roundNumber, maxDistance) {
  return roundNumber + random.pickItem([-1, 1]) * random.drawInteger(1, maxDistance);
}
