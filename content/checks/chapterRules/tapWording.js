import { createTextRule } from '../rule.js';

const TAP_WORD_PATTERN = /\btap(s|ped|ping)?\b/i;
const INSTRUCTION = 'Tap the ';

// Worksheets replace the verb of the instruction with "Circle", and would print any other use.
export default createTextRule('tap-wording', ({ kind, field, text }) => {
  if (kind !== 'tapFigure' || field !== 'prompt') {
    return [TAP_WORD_PATTERN.test(text) && 'only a tapFigure prompt may use the word "tap"'];
  }
  const isWellFormed =
    text.includes(INSTRUCTION) && !TAP_WORD_PATTERN.test(text.replace(INSTRUCTION, ''));
  return [!isWellFormed && `use the word "tap" exactly once, as "${INSTRUCTION}…"`];
});
