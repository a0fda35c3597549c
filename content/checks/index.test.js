import { readdirSync } from 'node:fs';
import { buildChapter, buildQuestion } from '../../test/support/contentCheckFixtures.js';
import { BANK_RULES, CHAPTER_RULES, checkChapter } from './index.js';

describe('checkChapter', () => {
  it('names the rule and the item of a finding', () => {
    const chapter = buildChapter({ questions: [buildQuestion({ clue: '1 + 1 = 3' })] });
    expect(checkChapter({ chapter, pictures: [] })).toContainEqual({
      rule: 'equations',
      itemId: 'place-value.sum.1',
      message: expect.stringContaining('1 + 1 = 3'),
    });
  });

  it('returns only schema findings for malformed content', () => {
    const chapter = buildChapter({ questions: [buildQuestion({ explanation: undefined })] });
    expect(checkChapter({ chapter, pictures: [] })).toMatchObject([{ rule: 'schema' }]);
  });
});

describe('the rule lists', () => {
  it.each([
    { directory: 'chapterRules', rules: CHAPTER_RULES },
    { directory: 'bankRules', rules: BANK_RULES },
  ])('have one rule for each test file in $directory', ({ directory, rules }) => {
    const testFiles = readdirSync(`content/checks/${directory}`).filter((name) =>
      name.endsWith('.test.js'),
    );
    expect(rules).toHaveLength(testFiles.length);
  });
});
