// Hats are drawn around the center of a child's head; other clothing from the child's feet.
import { drawOval, drawShape, drawStroke, stackParts } from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';

export const chefHat = drawShape(
  'M-13-12V-22C-26-26-18-41-8-35C-4-44 6-44 9-35C20-40 25-25 13-22V-12Z',
  palette.white,
);

export const sunHat = stackParts({
  crown: drawShape('M-15-13C-15-34 15-34 15-13Z', palette.lightYellow),
  brim: drawShape('M-27-9Q0-23 27-9Q0-7-27-9Z', palette.yellow),
});

export const pirateHat = stackParts({
  hat: drawShape('M-28-10Q-20-16-16-25Q0-37 16-25Q20-16 28-10Q0-7-28-10Z', materialTones.charcoal),
  crossbones: drawStroke('M-5-23l10 8m0-8l-10 8', palette.white, 2.5),
});

export const bandHat = stackParts({
  plume: drawOval({ y: -37, width: 9, height: 15 }, palette.white),
  hat: drawShape('M-15-11L-17-31H17L15-11Z', palette.red),
  band: drawShape('M-16-10v-6H16l5 6Z', palette.yellow),
});

export const helmet = stackParts({
  shell: drawShape('M-21-6C-23-34 22-34 22-8Z', palette.blue),
  vents: drawStroke('M-9-20l-2 6M0-22v7M9-20l2 6'),
});

export const detectiveHat = stackParts({
  crown: drawShape('M-18-11C-18-33 18-33 18-11L27-7H-27Z', palette.brown),
  seams: drawStroke('M-18-12H18M-6-13Q-6-22 0-27Q6-22 6-13'),
});

export const backpack = stackParts({
  bag: createRect({ x: -30, y: -56, width: 26, height: 33, rx: 8, fill: palette.green }),
  pocket: createRect({ x: -35, y: -43, width: 8, height: 16, rx: 3, fill: palette.yellow }),
});
