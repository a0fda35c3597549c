import { loadIllustration } from '../build/chapterSource.js';
import { chapters } from '../curriculum/chapters.js';

function loadAllScenes() {
  return Promise.all(chapters.map((chapter) => loadIllustration(chapter.id)));
}

describe('chapter scenes', () => {
  it.each(chapters)('draws a 360 × 160 illustration with alt text for $id', async (chapter) => {
    expect(await loadIllustration(chapter.id)).toEqual({
      type: 'illustration',
      svg: expect.stringContaining('viewBox="0 0 360 160"'),
      width: 360,
      height: 160,
      altText: expect.stringMatching(/^[A-Z].{30,}\.$/),
    });
  });

  it.each([{ field: 'svg' }, { field: 'altText' }])(
    'has a distinct $field in every scene',
    async ({ field }) => {
      const scenes = await loadAllScenes();
      expect(new Set(scenes.map((scene) => scene[field])).size).toBe(chapters.length);
    },
  );

  it('serializes no NaN or undefined value', async () => {
    const scenes = await loadAllScenes();
    const invalidScenes = scenes.filter((scene) => /NaN|undefined/.test(scene.svg));
    expect(invalidScenes.map((scene) => scene.altText)).toEqual([]);
  });
});
