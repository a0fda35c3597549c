import { createRange } from '../../src/domain/collections.js';
import { createRandom } from '../authoring/random.js';
import { findResponseConflict } from './responseConflicts.js';

const MAX_DRAFT_COUNT = 100;

/** Returns a string that two drafts share when a child would see the same question. */
function getAppearanceKey({ prompt, picture, figure, choices }) {
  return JSON.stringify([prompt, picture?.svg, figure?.svg, choices?.toSorted()]);
}

function findRepetition(draft, earlierDrafts) {
  const index = earlierDrafts.map(getAppearanceKey).indexOf(getAppearanceKey(draft));
  return index === -1 ? null : `the question repeats the one at index ${index}`;
}

function drawDraft(template, random, earlierDrafts) {
  let conflict;
  for (let draftCount = 0; draftCount < MAX_DRAFT_COUNT; draftCount += 1) {
    const draft = template.createQuestion(random);
    conflict = findResponseConflict(draft) ?? findRepetition(draft, earlierDrafts);
    if (!conflict) {
      return { ...draft, choices: draft.choices && random.shuffleItems(draft.choices) };
    }
  }
  throw new Error(`all ${MAX_DRAFT_COUNT} drafts were rejected, the last because ${conflict}`);
}

/** Draws the `questionCount` drafts of one template and gives each its ids. */
export function expandTemplate(chapterId, template) {
  const seed = `${chapterId}.${template.id}`;
  const drafts = [];
  for (const questionIndex of createRange(template.questionCount)) {
    const id = `${seed}.${questionIndex}`;
    try {
      drafts.push({
        id,
        chapterId,
        questionTemplateId: template.id,
        difficulty: template.difficulty,
        ...drawDraft(template, createRandom(seed, questionIndex), drafts),
      });
    } catch (error) {
      throw new Error(`question ${id} failed: ${error.message}`, { cause: error });
    }
  }
  return drafts;
}
