import { assembleChapter } from '../../content/build/assembleChapter.js';
import { getChapterDefinition } from '../../content/build/chapterSource.js';
import lesson from '../../content/chapters/numbers-operations/place-value/lesson.js';
import templates from '../../content/chapters/numbers-operations/place-value/templates.js';
import { createCircle, serializeSvg } from '../../content/drawing/svg.js';

const size = { width: 40, height: 20 };

export const sampleIllustration = {
  type: 'illustration',
  svg: serializeSvg({
    ...size,
    elements: [createCircle({ cx: 20, cy: 10, r: 8 })],
    strokeWidth: 2,
  }),
  ...size,
  altText: 'A circle.',
};

/** Assembles the place value chapter, with `overrides` applied to its curriculum entry. */
export function assembleSampleChapter(overrides) {
  const definition = { ...getChapterDefinition('place-value'), ...overrides };
  return assembleChapter({ definition, lesson, templates, illustration: sampleIllustration });
}
