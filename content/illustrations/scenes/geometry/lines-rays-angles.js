import {
  drawDisc,
  drawDot,
  drawFill,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawWater } from '../../kit/backdrops.js';
import { createScene } from '../../kit/scene.js';
import { drawSailboat } from '../../kit/vehicles.js';

const LAMP_CENTER = { x: 72, y: 40 };

function drawBeam(rotation) {
  return positionParts(
    { ...LAMP_CENTER, rotation },
    {
      glow: drawFill('M0 0L320-17V17Z', palette.lightYellow),
      ray: drawStroke('M0 0H262m-9-6l9 6l-9 6', materialTones.gold, 3),
    },
  );
}

function drawLighthouse(transform) {
  return positionParts(transform, {
    tower: drawShape('M-22 84L-13 12H13L22 84Z', palette.white),
    stripes: drawShape('M-15 28H15L17 44H-17ZM-19 60H19L22 84H-22Z', palette.red),
    door: drawSmallShape('M-6 84V73a6 6 0 0 1 12 0V84Z', palette.darkBrown),
    lantern: [
      drawShape('M-11-10H11V10H-11Z', palette.yellow),
      drawDisc({ radius: 4 }, palette.white),
    ],
    gallery: drawShape('M-18 10H18v5H-18Z', materialTones.slate),
    roof: drawShape('M-16-10L0-26L16-10Z', palette.red),
  });
}

export default function drawLinesRaysAnglesScene() {
  return createScene({
    altText: 'A lighthouse sends straight beams of light from one point, far out over the sea.',
    parts: {
      sky: drawBackground(palette.purple),
      stars: [
        { x: 24, y: 28 },
        { x: 132, y: 14 },
        { x: 290, y: 56 },
        { x: 140, y: 88 },
        { x: 22, y: 80 },
        { x: 338, y: 66 },
      ].map((center) => drawDot({ ...center, radius: 2 }, palette.white)),
      beams: [-4, 13].map(drawBeam),
      sea: drawWater(122),
      rock: drawShape('M14 165L26 136L44 124H102L120 138L130 165Z', materialTones.slate),
      lighthouse: drawLighthouse(LAMP_CENTER),
      boat: drawSailboat({
        x: 206,
        y: 141,
        scale: 0.6,
        sailPath: 'M-26-24L0-80L32-24Z',
        sailColor: palette.white,
        hullColor: palette.brightOrange,
      }),
    },
  });
}
