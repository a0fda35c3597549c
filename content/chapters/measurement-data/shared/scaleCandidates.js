import {
  addSpacedCandidates,
  createRange,
  createTapFigureQuestion,
  formatAmount,
  getRegionLabel,
  MILLILITER,
} from '../../../authoring/index.js';
import { drawBeaker } from '../../../figures/measurementScale/index.js';

const BEAKER_INTERVAL_COUNT = 20;

/**
 * Adds ticks to `requiredValues` until there are four, or no more fit, and sorts them.
 * @param {{ max: number, intervalCount: number, minGap: number }} scale It starts at 0, and `minGap`
 *   is the distance that keeps two tap regions apart.
 */
export function pickCandidateValues(random, requiredValues, { max, intervalCount, minGap }) {
  const tickValues = createRange(intervalCount).map((index) => ((index + 1) * max) / intervalCount);
  return addSpacedCandidates(requiredValues, random.shuffleItems(tickValues), minGap);
}

/**
 * Creates a question that is answered with a level on a milliliter beaker, and adds its last step.
 * @param {object} fields The fields of `createTapFigureQuestion`, with `max` instead of `figure`.
 *   The answer, the distractors and any `wrongLevels` are multiples of `max` / 20, at least
 *   `max` / 10 apart.
 */
export function createBeakerLevelQuestion(random, { max, wrongLevels = [], ...fields }) {
  const { answer, distractors, steps } = fields;
  const scale = { max, intervalCount: BEAKER_INTERVAL_COUNT };
  const requiredValues = [answer, ...distractors.map(({ response }) => response), ...wrongLevels];
  const candidates = pickCandidateValues(random, requiredValues, { ...scale, minGap: max / 10 });
  const figure = drawBeaker({ ...scale, labelInterval: 5, unit: MILLILITER.symbol, candidates });
  const label = getRegionLabel(figure, answer);
  const spaceAmount = formatAmount(max / BEAKER_INTERVAL_COUNT, MILLILITER);
  return createTapFigureQuestion({
    ...fields,
    figure,
    steps: [
      ...steps,
      `Each space on the scale is ${spaceAmount}. ${label} is at ${formatAmount(answer, MILLILITER)}.`,
    ],
  });
}
