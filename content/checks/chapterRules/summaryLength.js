import { splitLines } from '../../../src/domain/mathText.js';
import { createChapterRule } from '../rule.js';

const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 5;

export default createChapterRule('summary-length', ({ summary }) => {
  const lineCount = splitLines(summary).length;
  return [
    (lineCount < MIN_LINE_COUNT || lineCount > MAX_LINE_COUNT) &&
      `summary must have ${MIN_LINE_COUNT} to ${MAX_LINE_COUNT} lines, found ${lineCount}`,
  ];
});
