import { Fraction } from 'fraction.js';
import { gradeAnswer } from '../../src/domain/grading.js';

/** Returns the choices or region ids of a question that is not typed. */
export function getSelectableResponses(question) {
  return question.choices ?? question.figure?.regions.map((region) => region.id);
}

function getNearbyResponses(question) {
  const values = [1, 2, 3, 4, 5].map((offset) => new Fraction(question.answer).add(offset));
  return values.map((value) =>
    question.kind === 'numeric' ? value.toString() : value.toFraction(true),
  );
}

/** Returns a wrong response that matches no misconception, if the question has one. */
export function getWrongResponse(question) {
  const candidates = getSelectableResponses(question) ?? getNearbyResponses(question);
  const wrongResponses = candidates.filter((response) => response !== question.answer);
  return (
    wrongResponses.find((response) => !gradeAnswer(question, response).misconceptionId) ??
    wrongResponses[0]
  );
}

/** Returns the response that `misconceptionId` produces, or undefined where it cannot apply. */
export function getMisconceptionResponse(question, misconceptionId) {
  return question.misconceptionResponses.find((entry) => entry.misconceptionId === misconceptionId)
    ?.response;
}
