import { groupBy, indexById } from '../../src/domain/collections.js';
import { gradeAnswer } from '../../src/domain/grading.js';
import { createRandom } from '../authoring/random.js';
import { formatFields } from './chapterReview.js';

const SAMPLE_SIZE_PER_TEMPLATE = 2;

/** Returns the same sample on every call. A question's number is its index plus 1. */
function sampleQuestions(chapter) {
  const random = createRandom(`${chapter.id}.blind`, 0);
  const templateGroups = groupBy(chapter.questions, (question) => question.questionTemplateId);
  const sample = [...templateGroups.values()].flatMap((questions) =>
    random.shuffleItems(questions).slice(0, SAMPLE_SIZE_PER_TEMPLATE),
  );
  return random.shuffleItems(sample);
}

/** A real region id, such as a place value, can give the answer away. */
function getNeutralRegionId(regionIndex) {
  return `r${regionIndex + 1}`;
}

function hideRegionIds({ figure, ...question }) {
  if (!figure) return question;
  const regions = figure.regions.map((region, index) => ({
    ...region,
    id: getNeutralRegionId(index),
  }));
  return { ...question, figure: { ...figure, regions } };
}

function restoreRegionId({ figure }, response) {
  return figure?.regions.find((_, index) => getNeutralRegionId(index) === response)?.id ?? response;
}

function formatQuestion(question, index) {
  const fields = formatFields({
    prompt: question.prompt,
    unit: question.unit,
    choices: question.choices?.join(' | '),
    regions: question.figure?.regions.map(({ id }) => id).join(' | '),
  });
  return `${index + 1}\n${fields}`;
}

/** Returns the `text` and `sheetEntries` of a sample, with only what a child sees before answering. */
export function createBlindReview({ chapter, pictures }) {
  const picturesById = indexById(pictures);
  const questions = sampleQuestions(chapter).map(hideRegionIds);
  const sheetEntries = questions.flatMap((question, index) =>
    [picturesById[question.imageId], question.figure]
      .filter(Boolean)
      .map((picture) => ({ caption: `Question ${index + 1}`, picture })),
  );
  return { text: questions.map(formatQuestion).join('\n'), sheetEntries };
}

/**
 * Grades the sample with the app's grader. A question without a response is `invalid`.
 * @param {Record<string, string | number>} responsesByNumber
 * @returns {Array<{ number: number, question: object, response: string, verdict: string }>}
 */
export function gradeBlindResponses(chapter, responsesByNumber) {
  return sampleQuestions(chapter).map((question, index) => {
    const number = index + 1;
    const response = restoreRegionId(question, String(responsesByNumber[number] ?? ''));
    return { number, question, response, verdict: gradeAnswer(question, response).verdict };
  });
}
