import {
  addArticle,
  capitalizeText,
  createNumericQuestion,
  formatCount,
  formatList,
} from '../../../authoring/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { countCorners, getCorners } from '../../../geometry/polygons.js';
import { ANGLE_TYPES } from './angleTypes.js';
import { markRightAngles, tiltShape } from './shapes.js';

/** Asks how many corners of a tilted `shape` have `angleType`. The prompt calls it `noun`. */
export function createCornerCountQuestion(random, { shape, angleType, noun }) {
  const vertices = tiltShape(random, shape);
  const { comparison, swappedType } = ANGLE_TYPES[angleType];
  const answer = countCorners(vertices, angleType);
  return createNumericQuestion({
    prompt: `How many **${angleType}** angles are inside this ${noun}?`,
    picture: drawPolygon(markRightAngles(vertices)),
    answer,
    distractors: [
      swappedType
        ? { response: countCorners(vertices, swappedType), misconceptionId: 'acute-obtuse-swap' }
        : { response: 0, misconceptionId: 'orientation-dependent-classification' },
    ],
    clue: `Go around the ${noun}. Compare each corner with the square corner of a page.`,
    steps: [
      `${capitalizeText(addArticle(angleType))} angle ${comparison}.`,
      answer === vertices.length
        ? `Every corner of this ${noun} passes that test.`
        : `Going around the ${noun}, the angles are ${formatList(getCorners(vertices).map(({ type }) => type))}.`,
      `The ${noun} has ${formatCount(answer, `${angleType} angle`)}.`,
    ],
  });
}
