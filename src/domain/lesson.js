import { splitLines } from './mathText.js';

export const WATCH_OUT_PREFIX = '**Watch out!** ';

/** Returns the text of a "Watch out" block without its heading, or null for any other block. */
export function getWatchOutText({ body }) {
  return body.startsWith(WATCH_OUT_PREFIX) ? body.slice(WATCH_OUT_PREFIX.length) : null;
}

export function parseExample({ body }) {
  const [problem, ...steps] = splitLines(body);
  return { problem, steps };
}

/**
 * Returns the lesson text that is on screen, which leaves out the steps not yet revealed.
 * @param {object} stepCounts The number of revealed steps, keyed by block index.
 */
export function getVisibleLessonText(lessonBlocks, stepCounts) {
  const lines = lessonBlocks.flatMap((block, index) => {
    if (block.type !== 'example') return block.body;
    const { problem, steps } = parseExample(block);
    return ['Example.', problem, ...steps.slice(0, stepCounts[index] ?? 0)];
  });
  return lines.join('\n');
}
