// A learner is a function from a question to a valid response. docs/learning-needs.md lists the
// assumptions behind these rates.
import { pickRandomItem } from '../../src/domain/collections.js';
import { getMisconceptionResponse, getSelectableResponses, getWrongResponse } from './responses.js';

const MISCONCEPTION_RATE = 0.7;
const SLIP_RATE = 0.1;
const TYPED_HIT_RATE = 0.02;

/** Uniform over choices or regions. A typed guess hits the answer, and each distractor, at 2%. */
function guessResponse(question, getRandom) {
  const selectableResponses = getSelectableResponses(question);
  if (selectableResponses) return pickRandomItem(selectableResponses, getRandom);
  const distractors = question.misconceptionResponses.map(({ response }) => response);
  const hitIndex = Math.floor(getRandom() / TYPED_HIT_RATE);
  return [question.answer, ...distractors][hitIndex] ?? getWrongResponse(question);
}

function guessWrongResponse(question, getRandom) {
  const response = guessResponse(question, getRandom);
  return response === question.answer ? guessWrongResponse(question, getRandom) : response;
}

export function createGuessingLearner(getRandom) {
  return (question) => guessResponse(question, getRandom);
}

/** Has no misconception, and slips to a random wrong response on 10% of questions. */
export function createSlippingLearner(getRandom) {
  return (question) =>
    getRandom() < SLIP_RATE ? guessWrongResponse(question, getRandom) : question.answer;
}

/** Applies the misconception on 70% of the questions where it can apply, and otherwise slips 10%. */
export function createMisconceptionLearner(misconceptionId, getRandom) {
  const getSlippingResponse = createSlippingLearner(getRandom);
  return (question) => {
    const response = getMisconceptionResponse(question, misconceptionId);
    const isApplied = response !== undefined && getRandom() < MISCONCEPTION_RATE;
    return isApplied ? response : getSlippingResponse(question);
  };
}

/** Slips 10% in `knownChapterIds` and guesses elsewhere. Never says "I haven't learned this yet". */
export function createPartialLearner(knownChapterIds, getRandom) {
  const getSlippingResponse = createSlippingLearner(getRandom);
  return (question) =>
    knownChapterIds.includes(question.chapterId)
      ? getSlippingResponse(question)
      : guessResponse(question, getRandom);
}
