import { indexById } from '../../src/domain/collections.js';

function getShortId(question) {
  return question.id.slice(question.chapterId.length + 1);
}

/** Gives one indented "name: value" line for each field that has a value. */
export function formatFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `  ${name}: ${value.replaceAll('\n', '\n    ')}`)
    .join('\n');
}

function formatBlock({ type, body, imageId }, picturesById) {
  return formatFields({ [type]: body, picture: picturesById[imageId]?.altText });
}

function formatQuestion(question, picturesById) {
  const fields = formatFields({
    prompt: question.prompt,
    spoken: question.spokenPrompt,
    picture: picturesById[question.imageId]?.altText,
    figure: question.figure?.altText,
    regions: question.figure?.regions.map(({ id, label }) => `${id} (${label})`).join(' | '),
    choices: question.choices?.join(' | '),
    answer: question.answer,
    unit: question.unit,
    form: question.answerForm !== 'any' && question.answerForm,
    distractors: question.misconceptionResponses
      .map(({ response, misconceptionId }) => `${response} (${misconceptionId})`)
      .join(' | '),
    clue: question.clue,
    steps: question.explanation,
    explanationPicture: picturesById[question.explanationImageId]?.altText,
  });
  return `${getShortId(question)} (${question.kind}, difficulty ${question.difficulty})\n${fields}`;
}

function listSheetEntries({ lessonBlocks, questions }, picturesById) {
  const lessonEntries = lessonBlocks.map((block, index) => ({
    caption: `lesson.${index}`,
    picture: picturesById[block.imageId],
  }));
  const questionEntries = questions.flatMap((question) => {
    const caption = getShortId(question);
    return [
      { caption, picture: picturesById[question.imageId] },
      { caption, picture: question.figure },
      { caption: `${caption} explanation`, picture: picturesById[question.explanationImageId] },
    ];
  });
  return [...lessonEntries, ...questionEntries].filter((entry) => entry.picture);
}

/** Returns everything in a built chapter as `text`, and its pictures as `sheetEntries`. */
export function createChapterReview({ chapter, pictures }) {
  const picturesById = indexById(pictures);
  const sections = [
    `${chapter.title} (${chapter.standardCode})`,
    ...chapter.lessonBlocks.map(
      (block, index) => `lesson.${index}\n${formatBlock(block, picturesById)}`,
    ),
    formatFields({ summary: chapter.summary }),
    ...chapter.questions.map((question) => formatQuestion(question, picturesById)),
  ];
  return { text: sections.join('\n'), sheetEntries: listSheetEntries(chapter, picturesById) };
}
