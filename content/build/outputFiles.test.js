import { assembleSampleChapter, sampleIllustration } from '../../test/support/sampleChapter.js';
import { listOutputFiles } from './outputFiles.js';
import { createPicture } from './pictures.js';

function getText(files, name) {
  return files.find((file) => file.path === `content/generated/${name}`).text;
}

describe('listOutputFiles', () => {
  it('lists only the built chapters in the catalog', () => {
    const files = listOutputFiles({ chapters: [assembleSampleChapter().chapter], pictures: [] });
    expect(JSON.parse(getText(files, 'catalog.json')).chapters).toMatchObject([
      {
        id: 'place-value',
        questionCount: 40,
        misconceptionIds: [
          'digit-face-value',
          'place-value-off-by-one',
          'zero-placeholder-omitted',
        ],
      },
    ]);
  });

  describe('with two pictures that differ only in alt text', () => {
    const pictures = ['First', 'Second'].map((altText) =>
      createPicture({ ...sampleIllustration, altText }),
    );
    const files = listOutputFiles({ chapters: [], pictures });

    it('lists one picture file', () => {
      expect(files.filter((file) => file.picture)).toHaveLength(1);
    });

    it('keeps both alt texts', () => {
      expect(JSON.parse(getText(files, 'pictures.json'))).toMatchObject([
        { altText: 'First' },
        { altText: 'Second' },
      ]);
    });

    it('loads the second picture from the file of the first', () => {
      expect(getText(files, 'pictureLoaders.js')).toContain(
        `'${pictures[1].id}': () => require('../../assets/pictures/${pictures[0].id}.webp')`,
      );
    });
  });
});
