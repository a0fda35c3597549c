import {
  buildLessonBlock,
  buildPicture,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './lessonStructure.js';

const pictures = [buildPicture(), buildPicture({ id: 'stadium', type: 'illustration' })];
const BLOCKS = {
  illustration: buildLessonBlock({ type: 'figure', body: '', imageId: 'stadium' }),
  figure: buildLessonBlock({ type: 'figure', imageId: 'line_1' }),
  example: buildLessonBlock({ type: 'example', body: 'Add.\nCount on.\nIt is 7.' }),
  exampleWithFigure: buildLessonBlock({
    type: 'example',
    body: 'Add.\nJump.\nIt is 9.',
    imageId: 'line_1',
  }),
  watchOut: buildLessonBlock({ body: '**Watch out!** Keep the zero.' }),
};

function getLessonMessages(blockOverrides) {
  return getChapterMessages(rule, {
    lessonBlocks: Object.values({ ...BLOCKS, ...blockOverrides }),
    pictures,
  });
}

describe('lesson-structure', () => {
  it('accepts a complete lesson', () => {
    expect(getLessonMessages({})).toEqual([]);
  });

  it.each([
    { blockName: 'illustration', expected: 'must open' },
    { blockName: 'figure', expected: '2 figures' },
    { blockName: 'example', expected: '2 examples' },
    { blockName: 'watchOut', expected: 'Watch out!' },
  ])('rejects a lesson without its $blockName', ({ blockName, expected }) => {
    expect(getLessonMessages({ [blockName]: buildLessonBlock() })).toEqual(matchMessage(expected));
  });

  it('rejects an example with one step', () => {
    const example = buildLessonBlock({ type: 'example', body: 'Add.\nIt is 7.' });
    expect(getLessonMessages({ example })).toEqual(matchMessage('2 steps'));
  });
});
