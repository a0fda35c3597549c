import {
  buildChapter,
  buildLessonBlock,
  buildPicture,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './illustrations.js';

const pictures = ['farm', 'zoo'].map((id) => buildPicture({ id, type: 'illustration' }));

function buildChapters(openingImageIds) {
  return openingImageIds.map((imageId) =>
    buildChapter({ lessonBlocks: [buildLessonBlock({ type: 'figure', imageId })] }),
  );
}

describe('illustrations', () => {
  it('accepts one illustration for each chapter', () => {
    expect(getMessages(rule, { chapters: buildChapters(['farm', 'zoo']), pictures })).toEqual([]);
  });

  it('rejects fewer illustrations than chapters', () => {
    const chapters = buildChapters(['farm', 'zoo', 'line_1']);
    expect(getMessages(rule, { chapters, pictures })).toEqual(matchMessage('expected 3'));
  });

  it('rejects a shared illustration', () => {
    const chapters = buildChapters(['farm', 'farm']);
    expect(getMessages(rule, { chapters, pictures })).toEqual(matchMessage('"farm"'));
  });
});
