import {
  capitalizeText,
  createChoiceQuestion,
  formatText,
  pickChild,
} from '../../../authoring/index.js';
import { drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';

/**
 * Shows a child's column work and asks what went wrong. The questions of a template show each of
 * `mistakes` in turn and then correct work, so that "no mistake" is sometimes the answer.
 * @param {object} fields
 * @param {{ operator: string, operands: number[], result: number }} fields.work The correct work.
 * @param {Array<{ description: string, distractor: object }>} fields.mistakes Two mistakes. A
 *   `description` follows the child's pronoun, and a `distractor` holds the wrong result.
 * @param {string} fields.unusedDescription A third mistake, which the work never shows.
 * @param {string[]} fields.steps The correct solution.
 */
export function createColumnDiagnosisQuestion(random, fields) {
  const { work, mistakes, unusedDescription, clue, steps } = fields;
  const child = pickChild(random);
  const noMistake = { description: 'made no mistake in any of the columns' };
  const diagnoses = [...mistakes, noMistake];
  const { description, distractor } = random.pickInRotation(diagnoses);
  const result = distractor?.response ?? work.result;
  const formatChoice = (text) => `${capitalizeText(child.subject)} ${text}.`;
  return createChoiceQuestion({
    prompt: `Check ${child.name}’s work. Which sentence is true?`,
    picture: drawColumnArithmetic({ ...work, result }),
    answer: formatChoice(description),
    // A child with the same misconception gets the same result, and so finds no mistake.
    distractors: [distractor && { ...distractor, response: formatChoice(noMistake.description) }],
    wrongChoices: [...diagnoses.map((item) => item.description), unusedDescription].map(
      formatChoice,
    ),
    clue,
    steps: [...steps, formatText`${child.name} got ${result}. ${formatChoice(description)}`],
  });
}
