import answerDenominator from './answerDenominator.js';
import answerVariety from './answerVariety.js';
import choiceLength from './choiceLength.js';
import choicePosition from './choicePosition.js';
import clueOmitsAnswer from './clueOmitsAnswer.js';
import distractorShare from './distractorShare.js';
import duplicateQuestions from './duplicateQuestions.js';
import equations from './equations.js';
import explanationSteps from './explanationSteps.js';
import fontCoverage from './fontCoverage.js';
import fractionRenaming from './fractionRenaming.js';
import grading from './grading.js';
import grammar from './grammar.js';
import keypadEntry from './keypadEntry.js';
import lessonLength from './lessonLength.js';
import lessonStructure from './lessonStructure.js';
import misconceptionCoverage from './misconceptionCoverage.js';
import misconceptionIds from './misconceptionIds.js';
import numberLimits from './numberLimits.js';
import operandLimits from './operandLimits.js';
import pictureReferences from './pictureReferences.js';
import questionCounts from './questionCounts.js';
import questionIds from './questionIds.js';
import schema from './schema.js';
import sentenceLength from './sentenceLength.js';
import singleCorrectOption from './singleCorrectOption.js';
import speech from './speech.js';
import summaryLength from './summaryLength.js';
import tapWording from './tapWording.js';
import typography from './typography.js';

export const CHAPTER_RULES = [
  answerDenominator,
  answerVariety,
  choiceLength,
  choicePosition,
  clueOmitsAnswer,
  distractorShare,
  duplicateQuestions,
  equations,
  explanationSteps,
  fontCoverage,
  fractionRenaming,
  grading,
  grammar,
  keypadEntry,
  lessonLength,
  lessonStructure,
  misconceptionCoverage,
  misconceptionIds,
  numberLimits,
  operandLimits,
  pictureReferences,
  questionCounts,
  questionIds,
  schema,
  sentenceLength,
  singleCorrectOption,
  speech,
  summaryLength,
  tapWording,
  typography,
];
