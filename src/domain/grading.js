import { parseFractionResponse, parseNumberResponse } from './responseParsing.js';

const TOLERANCE_DECIMAL_PLACES = 9;
const CORRECT_GRADE = { verdict: 'correct', misconceptionId: null, message: null };

function isMixedNumber({ whole, numerator, denominator }) {
  return whole > 0n && numerator > 0n && numerator < denominator;
}

function isFractionWithoutWhole({ whole, denominator }) {
  return whole === 0n && denominator !== null;
}

function isSimplestForm(fraction) {
  if (fraction.denominator === null) return true;
  const isReduced = fraction.denominator === fraction.value.d && fraction.denominator > 1n;
  return isReduced && (isFractionWithoutWhole(fraction) || isMixedNumber(fraction));
}

const ANSWER_FORMS = {
  any: { isSatisfiedBy: () => true },
  simplest: { isSatisfiedBy: isSimplestForm, name: 'simplest form' },
  mixed: { isSatisfiedBy: isMixedNumber, name: 'a mixed number with a fraction part less than 1' },
  improper: { isSatisfiedBy: isFractionWithoutWhole, name: 'a fraction with no whole number' },
};

function createInvalidGrade(message) {
  return { verdict: 'invalid', misconceptionId: null, message };
}

function createIncorrectGrade(question, matchesResponse) {
  const distractor = question.misconceptionResponses?.find(({ response }) =>
    matchesResponse(response),
  );
  return {
    verdict: 'incorrect',
    misconceptionId: distractor?.misconceptionId ?? null,
    message: null,
  };
}

function gradeSelection(question, response) {
  if (response === question.answer) return CORRECT_GRADE;
  return createIncorrectGrade(question, (distractor) => distractor === response);
}

function gradeChoice(question, response) {
  if (!question.choices.includes(response)) return createInvalidGrade('Pick an answer first.');
  return gradeSelection(question, response);
}

function gradeTapFigure(question, response) {
  if (!question.figure.regions.some((region) => region.id === response)) {
    return createInvalidGrade('Tap a part of the picture first.');
  }
  return gradeSelection(question, response);
}

function gradeNumeric(question, response) {
  const { value, errorMessage } = parseNumberResponse(response);
  if (errorMessage) return createInvalidGrade(errorMessage);
  const distance = value.sub(parseNumberResponse(question.answer).value).abs();
  // Fraction parses a decimal string exactly, but not the exponent form that String(1e-7) gives.
  const tolerance = (question.tolerance ?? 0).toFixed(TOLERANCE_DECIMAL_PLACES);
  if (distance.lte(tolerance)) return CORRECT_GRADE;
  return createIncorrectGrade(question, (distractor) =>
    parseNumberResponse(distractor).value?.equals(value),
  );
}

// The value alone identifies no misconception: 6/15 for 3 × 2/5 shows one, but 2/5 does not.
// 12/8 and 1 4/8 are the same response.
function haveSameValueAndDenominator(first, second) {
  return first.denominator === second.denominator && first.value.equals(second.value);
}

function gradeFraction(question, response) {
  const fraction = parseFractionResponse(response);
  if (fraction.errorMessage) return createInvalidGrade(fraction.errorMessage);
  if (!fraction.value.equals(parseFractionResponse(question.answer).value)) {
    return createIncorrectGrade(question, (distractor) =>
      haveSameValueAndDenominator(parseFractionResponse(distractor), fraction),
    );
  }
  const form = ANSWER_FORMS[question.answerForm ?? 'any'];
  if (form.isSatisfiedBy(fraction)) return CORRECT_GRADE;
  const message = `That is the right amount! This question asks for ${form.name}.`;
  return { verdict: 'incorrect', misconceptionId: null, message };
}

export const GRADERS = {
  choice: gradeChoice,
  numeric: gradeNumeric,
  fraction: gradeFraction,
  tapFigure: gradeTapFigure,
};

/**
 * @param {string} response In the format of `question.answer`.
 * @returns {{ verdict: 'correct' | 'incorrect' | 'invalid', misconceptionId: string | null, message: string | null }}
 *   `message` tells the child what to fix in an invalid response, or which form was asked for.
 */
export function gradeAnswer(question, response) {
  return GRADERS[question.kind](question, response);
}

/** A typed answer is stronger evidence than a chosen one, because it cannot be guessed. */
export function isTypedQuestion(question) {
  return question.kind === 'numeric' || question.kind === 'fraction';
}
