import { drawSmallShape, drawStroke, positionParts, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawRoad, drawSun } from '../../kit/backdrops.js';
import { drawSchool } from '../../kit/buildings.js';
import { drawChild } from '../../kit/children.js';
import { layOutGrid } from '../../kit/layout.js';
import { drawLettering } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';
import { drawTruck } from '../../kit/vehicles.js';

function drawPaperPack(transform) {
  return positionParts(transform, {
    sheets: [
      drawSmallShape('M-15 0V-14H15V0Z', palette.white),
      drawStroke('M-12-5H12M-12-9H12', palette.gray, 1),
    ],
    band: drawSmallShape('M-4 0V-14H4V0Z', palette.blue),
  });
}

function drawLooseSheet(transform) {
  return transformParts(
    [
      drawSmallShape('M-8-11H3l5 5V11H-8Z', palette.white),
      drawStroke('M-4-3h8M-4 1h8M-4 5h8', palette.darkBlue, 1),
    ],
    transform,
  );
}

const paperPacks = layOutGrid({
  x: -32,
  y: -43,
  rowCount: 4,
  columnCount: 3,
  stepX: 32,
  stepY: 14,
}).map(drawPaperPack);

export default function drawMultiplesOfTenMultiplicationScene() {
  return createScene({
    altText: 'A delivery truck brings a tall load of paper packs to a school.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawRoad(),
        drawCloud({ x: 112, y: 36 }),
        drawSun({ x: 196, y: 32 }),
      ],
      school: drawSchool({ x: 292, y: 125 }),
      truck: drawTruck({ x: 96, y: 146, cargo: paperPacks }),
      cargoLabel: [
        drawSmallShape('M39 78h64v22H39Z', palette.yellow),
        drawLettering('PAPER', { x: 71, y: 95 }),
      ],
      looseSheets: [
        { x: 52, y: 42, rotation: -20 },
        { x: 24, y: 30, rotation: -50 },
      ].map(drawLooseSheet),
      student: drawChild('zara', { x: 208, y: 124, scale: 0.62, leftArm: 'raised' }),
    },
  });
}
