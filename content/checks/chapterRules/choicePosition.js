import { createTextRule } from '../rule.js';
import { findPatternFaults } from '../texts.js';

const FORBIDDEN_PATTERNS = [
  {
    pattern:
      /\b(of the above|(first|second|third|fourth|last) (choice|option)|([Cc]hoice|[Oo]ption) [A-D])\b/,
    advice: 'choices are shuffled, so refer to a choice by its content',
  },
];

export default createTextRule('choice-position', ({ kind, text }) =>
  kind === 'choice' ? findPatternFaults(text, FORBIDDEN_PATTERNS) : [],
);
