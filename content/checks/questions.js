export function getDistractors(question) {
  return question.misconceptionResponses.map(({ response }) => response);
}

/** Returns the choices, or the region labels, that a child picks from. Typed kinds have none. */
export function getOptionTexts({ choices, figure }) {
  return choices ?? figure?.regions.map((region) => region.label) ?? [];
}

/** Returns the answer as a child sees it: for a tapFigure, the label of the region. */
export function getAnswerText({ answer, figure }) {
  return figure ? figure.regions.find((region) => region.id === answer).label : answer;
}

/** Returns the prompt and the alt text of its picture or figure: the data that a child is given. */
export function getGivenText(question, pictures) {
  const picture = question.figure ?? pictures.find(({ id }) => id === question.imageId);
  return `${question.prompt}\n${picture?.altText ?? ''}`;
}

export function countQuestionsDetecting(questions, misconceptionId) {
  return questions.filter((question) =>
    question.misconceptionResponses.some((entry) => entry.misconceptionId === misconceptionId),
  ).length;
}

/** Returns the ids of the pictures that a chapter's lesson and questions show. */
export function collectImageIds({ lessonBlocks, questions }) {
  return [
    ...lessonBlocks.map((block) => block.imageId),
    ...questions.flatMap((question) => [question.imageId, question.explanationImageId]),
  ].filter(Boolean);
}
