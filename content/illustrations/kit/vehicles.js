import {
  drawDisc,
  drawDot,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createLines } from '../../drawing/svg.js';
import { layOutRing, layOutRow, ORIGIN } from './layout.js';

/** The origin is the center, and the radius is 11 pt. */
export function drawWheel(transform) {
  return positionParts(transform, {
    tire: drawDisc({ radius: 11 }, materialTones.charcoal),
    hub: drawDisc({ radius: 4.5 }, materialTones.silver),
  });
}

/** The origin is the center, and the radius is 17 pt. */
export function drawSpokedWheel(transform) {
  return positionParts(transform, {
    tire: drawDisc({ radius: 17 }, materialTones.slate),
    rim: drawSmallShape(getOvalPath({ width: 26, height: 26 }), palette.white),
    spokes: createLines(
      layOutRing({ radius: 13, count: 8 }).map((point) => [ORIGIN, point]),
      { strokeWidth: 1.2 },
    ),
    hub: drawDot({ radius: 3 }),
  });
}

export function drawBicycle(transform) {
  return positionParts(transform, {
    wheels: mirrorParts(drawSpokedWheel({ x: 31, y: -17 })),
    frame: drawOutlinedStroke('M-31-17L-12-38H23L0-17ZM-12-38L0-17M31-17L21-50', palette.red, 2),
    saddleAndHandlebar: drawStroke('M-22-41h17M17-52h11', palette.ink, 5),
  });
}

export function drawVan({ color, ...transform }) {
  return positionParts(transform, {
    body: drawShape('M-48-10V-48Q-48-56-40-56H24Q31-56 35-48L42-34Q50-32 50-24V-10Z', color),
    windows: drawSmallShape('M-40-48h19v16h-19ZM-15-48H4v16h-19ZM10-48H26l8 16H10Z', palette.white),
    stripe: drawStroke('M-43-25H36', palette.white, 3),
    headlight: drawDisc({ x: 45, y: -23, radius: 3 }, palette.lightYellow),
    wheels: mirrorParts(drawWheel({ x: 27, y: -11 })),
  });
}

/** The origin of `cargo` is the center of the 100 pt flatbed. */
export function drawTruck({ cargo, ...transform }) {
  return positionParts(transform, {
    cargo: transformParts(cargo, { x: -25, y: -28 }),
    flatbed: drawShape('M-76-13V-28H28V-13Z', materialTones.slate),
    cab: drawShape('M28-13V-68H54Q60-68 63-60L69-43Q77-41 77-32V-13Z', palette.teal),
    window: drawSmallShape('M36-60H54l7 18H36Z', palette.white),
    headlight: drawDisc({ x: 71, y: -30, radius: 3.5 }, palette.yellow),
    wheels: mirrorParts(drawWheel({ x: 50, y: -11 })),
  });
}

/** The origin is the center. */
export function drawAirplane(transform) {
  return positionParts(transform, {
    farWing: drawShape('M-4-9L-14-27H-4L16-9Z', palette.red),
    fin: drawShape('M-45-6L-53-29H-42L-26-8Z', palette.red),
    fuselage: drawShape('M-48-10H30Q52-8 54 4Q52 12 32 12H-18Q-40 8-48-10Z', palette.white),
    cockpit: drawSmallShape('M35-8Q46-6 50 0H35Z', palette.blue),
    windows: layOutRow({ x: -20, y: -2, count: 5, stepX: 11, radius: 2.8 }).map((circle) =>
      drawDisc(circle, palette.blue),
    ),
    nearWing: drawShape('M-6 6L-20 29H-8L18 6Z', palette.red),
  });
}

/** The mast rises from 0, -16. `sailPath` is in the boat's coordinates. */
export function drawSailboat({ sailPath, sailColor, hullColor, ...transform }) {
  return positionParts(transform, {
    mast: drawShape('M0-14V-30'),
    sail: drawShape(sailPath, sailColor),
    hull: drawShape('M-42-16H42Q36 2 24 2H-24Q-36 2-42-16Z', hullColor),
    portholes: layOutRow({ x: -16, y: -7, count: 3, stepX: 16, radius: 3 }).map((circle) =>
      drawDisc(circle, palette.white),
    ),
  });
}
