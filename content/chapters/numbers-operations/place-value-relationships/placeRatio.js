import { formatCount, getPlaceName } from '../../../authoring/index.js';

/** Explains why one digit is worth `ratio` (10 or 100) times as much to the left of `placeValue`. */
export function explainPlaceRatio(placeValue, ratio) {
  const distance = formatCount(Math.log10(ratio), 'place');
  const position = `The ${getPlaceName(placeValue * ratio)} are ${distance} to the left of the ${getPlaceName(placeValue)}.`;
  return ratio === 10
    ? `${position} One move left is 10 times as much.`
    : `${position} Two moves left is 10 × 10 = 100 times as much.`;
}
