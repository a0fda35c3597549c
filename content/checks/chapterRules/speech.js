import { getSpokenText } from '../../../src/domain/spokenText.js';
import { createTextRule } from '../rule.js';
import { findPatternFaults } from '../texts.js';

const FORBIDDEN_PATTERNS = [
  {
    pattern: /\S*[+−×÷=≠≈<>≤≥□°¢$/*_^#|~\\]\S*/,
    advice: 'getSpokenText leaves this symbol unread, so write it in words or fix the markup',
  },
];

export default createTextRule('speech', ({ text }) =>
  findPatternFaults(getSpokenText(text), FORBIDDEN_PATTERNS),
);
