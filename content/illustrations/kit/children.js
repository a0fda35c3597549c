import {
  drawDisc,
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawStroke,
  getOvalPath,
  mirrorParts,
  positionParts,
  stackParts,
  transformParts,
} from '../../art/shapes.js';
import { hairTones, materialTones, skinTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import {
  drawBobbedHair,
  drawCurlyHair,
  drawHairPuffs,
  drawHijab,
  drawPonytail,
  drawShortHair,
  drawSpikyHair,
} from './hairstyles.js';
import { drawSpokedWheel } from './vehicles.js';

const CHILDREN = {
  ava: { skin: skinTones.tan, hair: drawPonytail(hairTones.brown), shirt: palette.purple },
  finn: {
    skin: skinTones.light,
    hair: drawShortHair(hairTones.blond),
    shirt: palette.green,
    usesWheelchair: true,
  },
  jay: { skin: skinTones.deep, hair: drawCurlyHair(hairTones.black), shirt: palette.brightOrange },
  leo: { skin: skinTones.light, hair: drawSpikyHair(hairTones.red), shirt: palette.blue },
  maya: { skin: skinTones.deep, hair: drawHairPuffs(hairTones.black), shirt: palette.yellow },
  mei: { skin: skinTones.light, hair: drawBobbedHair(hairTones.black), shirt: palette.red },
  omar: { skin: skinTones.brown, hair: drawShortHair(hairTones.black), shirt: palette.teal },
  zara: { skin: skinTones.brown, hair: drawHijab(palette.purple), shirt: palette.pink },
};

const TROUSER_COLOR = '#4a6fb0';
const SHOULDER = { x: 9, y: -48 };

/** Poses of the arm on the viewer's right. The other arm is a reflection. */
const ARM_POSES = {
  down: { elbow: { x: 19, y: -42 }, hand: { x: 20, y: -28 } },
  hip: { elbow: { x: 33, y: -39 }, hand: { x: 15, y: -30 } },
  low: { elbow: { x: 20, y: -38 }, hand: { x: 31, y: -35 } },
  holding: { elbow: { x: 22, y: -35 }, hand: { x: 31, y: -46 } },
  pointing: { elbow: { x: 22, y: -48 }, hand: { x: 36, y: -53 } },
  raised: { elbow: { x: 27, y: -50 }, hand: { x: 31, y: -69 } },
};

const LEG_POSES = {
  standing: { pathData: 'M-6-26V-6M6-26V-6', shoes: [{ x: -7, isFlipped: true }, { x: 7 }] },
  walking: { pathData: 'M-5-26L-12-6M5-26Q12-18 12-6', shoes: [{ x: -12 }, { x: 12 }] },
  running: {
    pathData: 'M-4-26Q-8-8-22-17M4-26Q19-23 15-6',
    shoes: [{ x: -28, y: -18, rotation: 90 }, { x: 15 }],
  },
  spinning: {
    pathData: 'M-4-26L-27-17M3-26L1-6',
    shoes: [{ x: -32, y: -15, rotation: 70 }, { x: 1 }],
  },
  pedaling: { pathData: 'M-4-26Q10-18 0-9M3-26Q25-23 16-5', shoes: [{ y: -3 }, { x: 16, y: 1 }] },
  sitting: { pathData: 'M0-25H21L24-12', shoes: [{ x: 25, y: -6 }] },
};

function drawLegs({ pathData, shoes }) {
  return stackParts({
    trousers: drawOutlinedStroke(pathData, TROUSER_COLOR, 6.5),
    shoes: shoes.map((shoe) =>
      transformParts(drawShape('M-5 0V-6H2Q9-6 9 0Z', palette.white), shoe),
    ),
  });
}

function drawSleeve({ elbow, hand }, color) {
  return drawOutlinedStroke(
    `M${SHOULDER.x} ${SHOULDER.y}Q${elbow.x} ${elbow.y} ${hand.x} ${hand.y}`,
    color,
    5,
  );
}

/** Draws the head of the child called `name`, centered on the origin. */
export function drawChildHead(name, { hat, ...transform }) {
  const { skin, hair } = CHILDREN[name];
  return positionParts(transform, {
    backHair: hair.back,
    face: drawDisc({ radius: 17 }, skin),
    cheeks: mirrorParts(
      drawFill(getOvalPath({ x: 10.5, y: 6, width: 5.5, height: 4 }), palette.pink),
    ),
    eyes: mirrorParts(drawDot({ x: 6, y: 1, radius: 2.2 })),
    smile: drawStroke('M-4 8Q0 12.5 4 8'),
    frontHair: hair.front,
    hat,
  });
}

function drawWheelchair() {
  return stackParts({
    frame: drawOutlinedStroke('M-25-47H-17L-14-19H15L18-5H33', palette.red, 1.5),
    caster: drawDisc({ x: 18, y: -3, radius: 4 }, materialTones.slate),
    wheel: drawSpokedWheel({ x: -7, y: -17 }),
  });
}

/**
 * Draws a child about 92 pt tall.
 * @param {string} name A key of `CHILDREN`.
 * @param {object} options
 * @param {string} [options.leftArm] A key of `ARM_POSES`, for the arm on the viewer's left.
 * @param {string} [options.rightArm] A key of `ARM_POSES`.
 * @param {string} [options.legs] A key of `LEG_POSES`. A child in a wheelchair always sits.
 * @param {object} [options.heldItem] Drawn with its origin in the hand of `rightArm`.
 * @param {object} [options.hat] Drawn with its origin at the center of the head.
 * @param {object} [options.backItem] Drawn behind the child.
 */
export function drawChild(
  name,
  { leftArm = 'down', rightArm = 'down', legs = 'standing', heldItem, hat, backItem, ...transform },
) {
  const child = CHILDREN[name];
  const leftPose = ARM_POSES[leftArm];
  const rightPose = ARM_POSES[rightArm];
  const drawBothArms = (drawPart) => [
    transformParts(drawPart(leftPose), { isFlipped: true }),
    drawPart(rightPose),
  ];
  return positionParts(transform, {
    backItem,
    legs: drawLegs(LEG_POSES[child.usesWheelchair ? 'sitting' : legs]),
    sleeves: drawBothArms((pose) => drawSleeve(pose, child.shirt)),
    shirt: drawShape('M-13-24L-12-46Q-11-54 0-54T12-46L13-24Z', child.shirt),
    wheelchair: child.usesWheelchair && drawWheelchair(),
    head: drawChildHead(name, { y: -69, hat }),
    heldItem: heldItem && transformParts(heldItem, rightPose.hand),
    hands: drawBothArms((pose) => drawDisc({ ...pose.hand, radius: 4.4 }, child.skin)),
  });
}
