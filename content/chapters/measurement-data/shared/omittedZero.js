import { applyZeroPlaceholderOmitted } from '../../../misconceptions/rules/placeValue.js';

/**
 * Retags the distractor of `fields` that equals the answer without its interior zeros. 340 for
 * 3 kg 40 g also follows from a factor of 100, but the omitted zero is the likelier cause.
 */
export function retagOmittedZero(fields) {
  const omittedZero = applyZeroPlaceholderOmitted(fields.answer);
  const distractors = fields.distractors.map((distractor) =>
    distractor.response === omittedZero.response ? omittedZero : distractor,
  );
  return { ...fields, distractors };
}
