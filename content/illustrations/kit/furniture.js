import {
  drawOutlinedStroke,
  drawShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { drawCloud } from './backdrops.js';

/** The origin is the center. */
export function drawWindow(transform) {
  return positionParts(transform, {
    glass: drawShape('M-26-22H26V22H-26Z', palette.lightBlue),
    cloud: drawCloud({ x: 2, y: -4, scale: 0.5 }),
    bars: drawStroke('M0-22V22M-26 0H26'),
    curtains: mirrorParts(drawShape('M12-24H30V22H22Q25-4 12-24Z', palette.pink)),
    rod: drawShape('M-34-24H34'),
  });
}

/** The tabletop is 40 pt above the origin. */
export function drawTable({ width, ...transform }) {
  return positionParts(transform, {
    legs: mirrorParts(drawShape(`M${width / 2 - 16} 0V-34h7V0Z`, palette.brown)),
    top: createRect({ x: -width / 2, y: -40, width, height: 8, rx: 3, fill: materialTones.wood }),
  });
}

/** Draws a 110 × 84 pt poster on legs. The origin of `contents` is the poster's bottom center. */
export function drawEasel({ contents, ...transform }) {
  return positionParts(transform, {
    legs: mirrorParts(drawOutlinedStroke('M30-30L37-3', palette.brown, 3)),
    poster: createRect({ x: -55, y: -112, width: 110, height: 84, rx: 5, fill: palette.white }),
    contents: transformParts(contents, { y: -28 }),
  });
}

/** Draws a 56 × 30 pt crate. The origin of `contents` is the center of its top edge. */
export function drawCrate({ contents, ...transform }) {
  return positionParts(transform, {
    contents: contents && transformParts(contents, { y: -30 }),
    box: drawShape('M-28 0V-30H28V0Z', materialTones.wood),
    slats: drawStroke('M-21 0V-30M21 0V-30M-21-10H21M-21-20H21'),
  });
}
