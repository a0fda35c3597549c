import { misconceptions } from '../misconceptions/index.js';
import { BANK_RULES } from './bankRules/index.js';
import { CHAPTER_RULES } from './chapterRules/index.js';
import schemaRule from './chapterRules/schema.js';

export { BANK_RULES, CHAPTER_RULES };

/**
 * Runs the chapter rules. Schema findings are returned alone, because the other rules assume
 * well-formed content.
 * @param {{ chapter: object, pictures: object[] }} content A built chapter and the pictures it shows.
 * @returns {import('./rule.js').Finding[]}
 */
export function checkChapter({ chapter, pictures }) {
  const content = { chapter, pictures, misconceptions };
  const schemaFindings = schemaRule.check(content);
  if (schemaFindings.length > 0) return schemaFindings;
  return CHAPTER_RULES.flatMap((rule) => rule.check(content));
}
