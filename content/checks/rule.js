import { groupBy } from '../../src/domain/collections.js';
import { collectTexts } from './texts.js';

/**
 * @typedef {{ rule: string, itemId: string, message: string }} Finding
 * @typedef {{ name: string, check: (content: object) => Finding[] }} Rule
 */

/**
 * Creates a rule that inspects each of the items that `selectItems(content)` returns.
 * @param {(item: { id: string }, content: object) => Array<string | false>} findFaults Returns a
 *   message for each fault. Falsy entries are dropped, so `isFaulty && 'message'` is allowed.
 * @returns {Rule}
 */
export function createRule(name, selectItems, findFaults) {
  const check = (content) =>
    selectItems(content).flatMap((item) =>
      [...new Set(findFaults(item, content))]
        .filter(Boolean)
        .map((message) => ({ rule: name, itemId: item.id, message })),
    );
  return { name, check };
}

export function createChapterRule(name, findFaults) {
  return createRule(name, ({ chapter }) => [chapter], findFaults);
}

export function createQuestionRule(name, findFaults) {
  return createRule(name, ({ chapter }) => chapter.questions, findFaults);
}

/** Returns `{ id, questions }` for each template of a chapter. */
export function collectTemplates({ chapter }) {
  const groups = groupBy(chapter.questions, (question) => question.questionTemplateId);
  return [...groups].map(([templateId, questions]) => ({
    id: `${chapter.id}.${templateId}`,
    questions,
  }));
}

export function createTemplateRule(name, findFaults) {
  return createRule(name, collectTemplates, findFaults);
}

/** `findFaults` receives each `{ field, text }` of a chapter. Messages get the field as a prefix. */
export function createTextRule(name, findFaults) {
  return createRule(name, collectTexts, (item) =>
    findFaults(item).map((message) => message && `${item.field}: ${message}`),
  );
}

/** `findFaults` receives the whole bank. */
export function createBankRule(name, findFaults) {
  return createRule(name, (bank) => [{ id: 'bank', ...bank }], findFaults);
}

/** Returns each value that occurs more than once. */
export function findDuplicates(values) {
  const groups = groupBy(values, (value) => value);
  return [...groups.keys()].filter((value) => groups.get(value).length > 1);
}
