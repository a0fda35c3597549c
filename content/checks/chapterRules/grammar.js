import { createTextRule } from '../rule.js';
import { findPatternFaults, removeBoldMarkup } from '../texts.js';

// After one of these words or an operator, 1 is a name or an operand: "Step 1 adds", "4 + 1 tens".
const NON_COUNT_PREFIX =
  /(\b(the|a|that|this|digit|number|carried|small|step|row|column|line|term|figure|shape|angle|day|week|room|team|grade|level|round|or|by)|[+−×÷]) /;
const NON_PLURAL_WORD =
  /(\w*(ss|us|is)|has|was|does|goes|as|its|always|sometimes|times|equals|means|makes|gives|leaves|shows|stands|tells|comes|moves|stays|sits|fits|counts|needs|gets|takes|works|belongs|becomes|divides|keeps|lands|lies|looks|names|uses|holds|appears|changes|pairs with)\b/;
const PLURAL_WORD = /([a-z]+s|feet|people|children|mice|geese|teeth)(?![\w'’-])/;

const FORBIDDEN_PATTERNS = [
  {
    pattern: new RegExp(
      String.raw`(?<=^|[\s(“])(?<!${NON_COUNT_PREFIX.source})1 (?!${NON_PLURAL_WORD.source})${PLURAL_WORD.source}`,
      'i',
    ),
    advice: 'use the singular after 1 (formatCount), or write "the number 1" before a verb',
  },
  {
    pattern: /\b(?!stomachs|monarchs)[a-z]+(ch|sh|ss|x|z)s\b/i,
    advice: 'form this plural with "es"',
  },
  { pattern: /\b[a-z]+[^aeiou\W]ys\b/i, advice: 'form this plural with "ies"' },
  {
    pattern:
      /\b(foot|tooth|goose|mouse|child|sheep|half|leaf|loaf|shelf|scarf|knife|wolf|calf|potato|tomato)s\b/i,
    advice: 'use the irregular plural',
  },
  { pattern: /(\ba|(?<=^|[.!?] )A) \$?(8\d*|11|18)\b/m, advice: 'use "an" before this number' },
  { pattern: /\ban \$?(?!8|1[18]\b)\d+/i, advice: 'use "a" before this number' },
  {
    pattern:
      /\ba (acute|obtuse|angle|apple|area|array|eighth|equal|equation|equilateral|equivalent|estimate|even|hour|inch|isosceles|octagon|odd|orange|ounce)\b/,
    advice: 'use "an" before a vowel sound',
  },
  {
    pattern: /\b(\w*(metre|litre)s?|(colour|favour|neighbour|centre|practis)\w*|grey|maths)\b/i,
    advice: 'use US spelling',
  },
];

export default createTextRule('grammar', ({ text }) =>
  findPatternFaults(removeBoldMarkup(text), FORBIDDEN_PATTERNS),
);
