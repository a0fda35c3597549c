import { WATCH_OUT_PREFIX } from '../../src/domain/lesson.js';

export function createTextBlock(body) {
  return { type: 'text', body, picture: null };
}

/** @param {{ picture: object, caption: string }} block `picture` is a drawn figure. */
export function createFigureBlock({ picture, caption }) {
  return { type: 'figure', body: caption, picture };
}

/** The app shows `problem` and `picture` first, then reveals `steps` one at a time. */
export function createExampleBlock({ problem, steps, picture = null }) {
  return { type: 'example', body: [problem, ...steps].join('\n'), picture };
}

export function createWatchOutBlock(body) {
  return createTextBlock(WATCH_OUT_PREFIX + body);
}
