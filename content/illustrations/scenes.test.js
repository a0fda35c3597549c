import { chapters } from '../curriculum/chapters.js';

function drawScene({ themeId, id }) {
  return jest.requireActual(`./scenes/${themeId}/${id}.js`).default();
}

describe('chapter scenes', () => {
  it.each(chapters)('draws a 360 × 160 illustration with alt text for $id', (chapter) => {
    expect(drawScene(chapter)).toEqual({
      type: 'illustration',
      svg: expect.stringContaining('viewBox="0 0 360 160"'),
      width: 360,
      height: 160,
      altText: expect.stringMatching(/^[A-Z].{30,}\.$/),
    });
  });

  it.each([{ field: 'svg' }, { field: 'altText' }])(
    'has a distinct $field in every scene',
    ({ field }) => {
      const scenes = chapters.map(drawScene);
      expect(new Set(scenes.map((scene) => scene[field])).size).toBe(chapters.length);
    },
  );

  it('serializes no NaN or undefined value', () => {
    const scenes = chapters.map(drawScene);
    const invalidScenes = scenes.filter((scene) => /NaN|undefined/.test(scene.svg));
    expect(invalidScenes.map((scene) => scene.altText)).toEqual([]);
  });
});
