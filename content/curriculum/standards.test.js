import { readFileSync } from 'node:fs';
import { chapters } from './chapters.js';
import { getStandard, standards } from './standards.js';

function readDocumentedRows() {
  return readFileSync('docs/standards.md', 'utf8')
    .split('\n')
    .filter((line) => /^\| \d\./.test(line))
    .map((line) =>
      line
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim()),
    );
}

function createExpectedRow({ code, summary }) {
  const chapterIds = chapters
    .filter(
      ({ standardCode }) => standardCode === code || getStandard(standardCode).parentCode === code,
    )
    .map(({ id }) => `\`${id}\``);
  return [code, summary, chapterIds.join(', ')];
}

describe('standards', () => {
  const gradeFourStandards = standards.filter(({ grade }) => grade === 4);

  it('has the 28 standards of grade 4', () => {
    expect(gradeFourStandards.filter(({ parentCode }) => !parentCode)).toHaveLength(28);
  });

  it('has the 9 sub-standards of grade 4', () => {
    expect(gradeFourStandards.filter(({ parentCode }) => parentCode)).toHaveLength(9);
  });

  it('agrees with the tables in docs/standards.md', () => {
    expect(readDocumentedRows()).toEqual(standards.map(createExpectedRow));
  });
});
