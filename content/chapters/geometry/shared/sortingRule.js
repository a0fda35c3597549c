import { createChoiceQuestion, pickChild } from '../../../authoring/index.js';
import { drawPolygonGroups } from '../../../figures/polygon/index.js';
import { markRightAngles } from './shapes.js';

/**
 * Asks which rule separates `members` from `others`, which are lists of vertices.
 * @param {object} sorting
 * @param {Array<{ text: string, isMatch: (vertices) => boolean }>} sorting.rules The four choices.
 *   `text` completes "It has …". Exactly one rule must separate the groups.
 * @param {{ rule: object, misconceptionId: string }} [sorting.confusion] The rule that a
 *   misconception selects.
 * @param {string} sorting.observation What the members share, as a sentence.
 */
export function createSortingQuestion(random, { members, others, rules, confusion, observation }) {
  const fittingRules = rules.filter(
    ({ isMatch }) => members.every(isMatch) && !others.some(isMatch),
  );
  if (fittingRules.length !== 1) {
    throw new RangeError(`1 of rules must separate the groups, but ${fittingRules.length} do`);
  }
  const formatRule = ({ text }) => `It has ${text}.`;
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} sorted these shapes with a secret rule. Which rule is true for **every** shape that fits, and for **none** of the others?`,
    picture: drawPolygonGroups([
      { title: 'These fit', shapes: members.map(markRightAngles) },
      { title: 'These do not fit', shapes: others.map(markRightAngles) },
    ]),
    answer: formatRule(fittingRules[0]),
    distractors: [
      confusion && {
        response: formatRule(confusion.rule),
        misconceptionId: confusion.misconceptionId,
      },
    ],
    wrongChoices: rules.map(formatRule),
    clue: 'Start with the shapes that do not fit. Cross out any rule that is true for one of them.',
    steps: [
      observation,
      'That is not true of any shape in the other group.',
      `A shape fits if it has ${fittingRules[0].text}.`,
    ],
  });
}
