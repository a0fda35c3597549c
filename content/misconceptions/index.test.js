import { chapters } from '../curriculum/chapters.js';
import { misconceptions } from './index.js';

describe('misconceptions', () => {
  it('has 80 entries with distinct ids', () => {
    expect(misconceptions).toHaveLength(80);
    expect(new Set(misconceptions.map(({ id }) => id)).size).toBe(80);
  });

  it.each(misconceptions)('assigns $id to an existing chapter', ({ chapterId }) => {
    expect(chapters.map(({ id }) => id)).toContain(chapterId);
  });

  it.each(misconceptions)(
    'gives $id tentative feedback of 2 or 3 sentences',
    ({ studentFeedback }) => {
      expect(studentFeedback).toMatch(/^It looks like /);
      expect([2, 3]).toContain(studentFeedback.match(/[.?!]”?( |$)/g).length);
    },
  );

  it.each(misconceptions)('words $id for teachers as well as parents', (misconception) => {
    expect(Object.values(misconception).join(' ')).not.toMatch(/your child/i);
  });
});
