const QUESTION_TEXT_FIELDS = ['prompt', 'spokenPrompt', 'clue', 'explanation'];

function collectQuestionTexts(question) {
  const { id, kind, choices, figure } = question;
  return [
    ...QUESTION_TEXT_FIELDS.map((field) => ({ field, text: question[field] })),
    ...(choices ?? []).map((text) => ({ field: 'choice', text })),
    { field: 'altText', text: figure?.altText },
    ...(figure?.regions ?? []).map((region) => ({ field: 'regionLabel', text: region.label })),
  ].map((item) => ({ id, kind, ...item }));
}

/**
 * Lists every text of a chapter that is displayed or spoken.
 * @returns {Array<{ id: string, field: string, text: string, kind?: string }>} `id` identifies the
 *   owner of the text, and `kind` is set when the owner is a question.
 */
export function collectTexts({ chapter, pictures }) {
  return [
    ...chapter.lessonBlocks.map((block, index) => ({
      id: `${chapter.id}.lessonBlocks[${index}]`,
      field: 'body',
      text: block.body,
    })),
    { id: chapter.id, field: 'summary', text: chapter.summary },
    ...chapter.questions.flatMap(collectQuestionTexts),
    ...pictures.map(({ id, altText }) => ({ id, field: 'altText', text: altText })),
  ].filter((item) => item.text);
}

export function removeBoldMarkup(text) {
  return text.replace(/\*\*(.+?)\*\*/g, '$1');
}

/** Empties curly quotes, which mark math that is wrong on purpose. */
export function removeQuotations(text) {
  return text.replace(/“[^”]*”/g, '“”');
}

/** Splits text into words and numbers. Operators and other symbols are dropped. */
export function splitWords(text) {
  return text.match(/\d+(?:[,./:]\d+)*|\p{L}+(?:['’]\p{L}+)?/gu) ?? [];
}

/**
 * Returns a message for each pattern that matches `text`.
 * @param {Array<{ pattern: RegExp, advice: string }>} forbiddenPatterns
 */
export function findPatternFaults(text, forbiddenPatterns) {
  return forbiddenPatterns.flatMap(({ pattern, advice }) => {
    const match = text.match(pattern);
    return match ? [`found "${match[0]}"; ${advice}`] : [];
  });
}
