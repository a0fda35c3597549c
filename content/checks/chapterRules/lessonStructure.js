import { getWatchOutText, WATCH_OUT_PREFIX } from '../../../src/domain/lesson.js';
import { splitLines } from '../../../src/domain/mathText.js';
import { createChapterRule } from '../rule.js';

const MIN_FIGURE_COUNT = 2;
const MIN_EXAMPLE_COUNT = 2;
const MIN_EXAMPLE_STEP_COUNT = 2;

export default createChapterRule('lesson-structure', ({ lessonBlocks }, { pictures }) => {
  const pictureTypes = lessonBlocks.map(
    (block) => pictures.find(({ id }) => id === block.imageId)?.type,
  );
  const figureCount = pictureTypes.filter((type) => type && type !== 'illustration').length;
  const examples = lessonBlocks
    .filter((block) => block.type === 'example')
    .map((block) => splitLines(block.body));
  const hasWatchOut = lessonBlocks.some(
    (block) => block.type === 'text' && getWatchOutText(block) !== null,
  );
  return [
    pictureTypes[0] !== 'illustration' && "lesson must open with the chapter's illustration",
    figureCount < MIN_FIGURE_COUNT &&
      `lesson needs at least ${MIN_FIGURE_COUNT} figures, found ${figureCount}`,
    examples.length < MIN_EXAMPLE_COUNT &&
      `lesson needs at least ${MIN_EXAMPLE_COUNT} examples, found ${examples.length}`,
    ...examples.map(
      ([problem, ...steps]) =>
        steps.length < MIN_EXAMPLE_STEP_COUNT &&
        `example "${problem}" needs at least ${MIN_EXAMPLE_STEP_COUNT} steps`,
    ),
    !hasWatchOut && `lesson needs a text block that starts with "${WATCH_OUT_PREFIX}"`,
  ];
});
