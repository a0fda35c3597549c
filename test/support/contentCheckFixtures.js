import { createRange } from '../../src/domain/collections.js';

export function buildQuestion(overrides) {
  return {
    id: 'place-value.sum.1',
    chapterId: 'place-value',
    questionTemplateId: 'sum',
    difficulty: 1,
    kind: 'numeric',
    prompt: 'What is 30 + 4?',
    spokenPrompt: null,
    imageId: null,
    figure: null,
    choices: null,
    answer: '34',
    answerForm: 'any',
    tolerance: null,
    unit: null,
    misconceptionResponses: [],
    clue: 'Start with the tens.',
    explanation: '30 is 3 tens.\n30 + 4 = 34.',
    explanationImageId: null,
    ...overrides,
  };
}

/** The first of `choices` is the answer. */
export function buildChoiceQuestion(choices, overrides) {
  return buildQuestion({ kind: 'choice', choices, answer: choices[0], ...overrides });
}

/** Has a region "Point <id>" for each of `regionIds`, from left to right. The answer is A. */
export function buildTapQuestion(overrides, regionIds = ['A', 'B', 'C']) {
  const regions = regionIds.map((id, index) => ({
    id,
    label: `Point ${id}`,
    x: index * 44,
    y: 0,
    width: 44,
    height: 44,
  }));
  const figure = { svg: '<svg/>', width: 288, height: 44, altText: 'A number line.', regions };
  return buildQuestion({
    kind: 'tapFigure',
    prompt: 'Tap the point at 34.',
    figure,
    answer: 'A',
    ...overrides,
  });
}

export function buildDistractor(response, misconceptionId = 'digit-face-value') {
  return { response, misconceptionId };
}

export function buildPicture(overrides) {
  return {
    id: 'line_1',
    type: 'numberLine',
    width: 288,
    height: 60,
    altText: 'A number line.',
    ...overrides,
  };
}

export function buildLessonBlock(overrides) {
  return { type: 'text', body: 'Count by tens.', imageId: null, ...overrides };
}

export function buildChapter(overrides) {
  return {
    id: 'place-value',
    themeId: 'numbers-operations',
    order: 1,
    title: 'Big Numbers',
    standardCode: '4.NBT.A.2',
    free: true,
    lessonBlocks: [buildLessonBlock()],
    summary: 'Ten ones make a ten.',
    questions: [],
    ...overrides,
  };
}

export function buildMisconception(overrides) {
  return {
    id: 'digit-face-value',
    chapterId: 'place-value',
    title: 'Gives the digit',
    description: 'Gives the digit instead of its value.',
    remediationActivity: 'Build the number with coins.',
    studentFeedback: 'It looks like you gave the digit.',
    ...overrides,
  };
}

export function buildList(length, buildItem) {
  return createRange(length).map(buildItem);
}

export function getMessages(rule, content) {
  return rule.check(content).map((finding) => finding.message);
}

/** Runs a chapter rule on a chapter that has `chapterFields`. */
export function getChapterMessages(rule, { pictures = [], ...chapterFields }) {
  return getMessages(rule, {
    chapter: buildChapter(chapterFields),
    pictures,
    misconceptions: [buildMisconception()],
  });
}

export function getQuestionMessages(rule, ...questions) {
  return getChapterMessages(rule, { questions });
}

/** Runs a chapter rule on a lesson that consists of `body`. */
export function getTextMessages(rule, body) {
  return getChapterMessages(rule, { lessonBlocks: [buildLessonBlock({ body })] });
}

/** Matches a list of exactly one message, which contains `text`. */
export function matchMessage(text) {
  return [expect.stringContaining(text)];
}
