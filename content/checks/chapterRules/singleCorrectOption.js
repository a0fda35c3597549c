import { areEqualQuantities } from '../math/expressions.js';
import { evaluateStatements, isBareStatement } from '../math/statements.js';
import { getOptionTexts } from '../questions.js';
import { createQuestionRule, findDuplicates } from '../rule.js';
import { removeBoldMarkup } from '../texts.js';

function findEqualValueFaults({ choices, answer }) {
  return choices
    .filter((choice) => choice !== answer && areEqualQuantities(choice, answer))
    .map((choice) => `choice "${choice}" has the value of the answer "${answer}"; replace it`);
}

function findTruthFaults({ prompt, choices, answer }) {
  if (!/Which [\w ]*is true\?/.test(removeBoldMarkup(prompt))) return [];
  return choices.filter(isBareStatement).map((choice) => {
    const statements = evaluateStatements(choice);
    const isTrue = statements.every((statement) => statement.isTrue);
    const isKeyWrong = statements.length > 0 && isTrue !== (choice === answer);
    return isKeyWrong && `choice "${choice}" is ${isTrue}; only the answer must be true`;
  });
}

export default createQuestionRule('single-correct-option', (question) => [
  ...findDuplicates(getOptionTexts(question)).map(
    (text) => `two options read "${text}"; make them differ`,
  ),
  ...(question.choices ? [...findEqualValueFaults(question), ...findTruthFaults(question)] : []),
]);
