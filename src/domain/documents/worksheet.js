import { groupBy, shuffleItems, sortBy, unionById } from '../collections.js';
import { getTestedMisconceptionIds } from '../misconceptions.js';
import {
  filterByMisconceptions,
  sortByDifficulty,
  spreadQuestions,
} from '../quiz/questionSelectors.js';
import { formatResponse } from '../quiz/quizText.js';

export const WORKSHEET_QUESTION_COUNTS = [10, 20];

const CHOICE_LETTERS = ['A', 'B', 'C', 'D'];

/** Content uses the verb only as "Tap the …". "Mark" avoids the phrase "Circle the circle". */
function getPaperPrompt(prompt) {
  return prompt.replaceAll('Tap the circle', 'Mark the circle').replaceAll('Tap the', 'Circle the');
}

function selectQuestions(questions, { misconceptionId, questionCount }, getRandom) {
  const rankedQuestions = unionById(
    spreadQuestions(filterByMisconceptions(questions, [misconceptionId]), getRandom),
    spreadQuestions(questions, getRandom),
  );
  // Questions of one template have similar heights, so placing them side by side saves paper.
  const getTemplateId = (question) => question.questionTemplateId;
  return sortByDifficulty(sortBy(rankedQuestions.slice(0, questionCount), getTemplateId));
}

function createItem(question, index, { library, getRandom }) {
  const choices = shuffleItems(question.choices ?? [], getRandom).map((text, choiceIndex) => ({
    letter: CHOICE_LETTERS[choiceIndex],
    text,
  }));

  function formatPaperResponse(response) {
    const choice = choices.find(({ text }) => text === response);
    return choice ? `(${choice.letter})` : formatResponse(question, response);
  }

  const answer = formatPaperResponse(question.answer);
  const distractorsById = groupBy(
    question.misconceptionResponses,
    (entry) => entry.misconceptionId,
  );
  return {
    number: index + 1,
    question,
    prompt: getPaperPrompt(question.prompt),
    choices,
    answer: question.kind === 'choice' ? `${answer} ${question.answer}` : answer,
    mistakes: [...distractorsById].map(([misconceptionId, distractors]) => ({
      response: distractors
        .map(({ response }) => formatPaperResponse(response))
        .sort()
        .join(' or '),
      misconception: library.getMisconception(misconceptionId),
    })),
  };
}

/**
 * Draws a worksheet from one chapter, from easy to hard.
 * @param {string | null} request.misconceptionId The questions that test it are drawn first.
 * @returns {{ chapter, theme, targetMisconception, misconceptions, items }} `misconceptions` are
 *   those in the answer key. An item's `prompt`, `answer` and mistake `response` are math text.
 */
export function createWorksheet(request, context) {
  const { library, getRandom } = context;
  const chapter = library.getChapterContent(request.chapterId);
  const questions = selectQuestions(chapter.questions, request, getRandom);
  const misconceptionIds = new Set(questions.flatMap(getTestedMisconceptionIds));
  return {
    chapter,
    theme: library.getTheme(chapter.themeId),
    targetMisconception: library.getMisconception(request.misconceptionId),
    misconceptions: [...misconceptionIds].map(library.getMisconception),
    items: questions.map((question, index) => createItem(question, index, context)),
  };
}

export function getWorksheetPictureIds({ items }) {
  return [...new Set(items.flatMap(({ question }) => question.imageId ?? []))];
}
