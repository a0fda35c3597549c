/** `comparison` completes "The angle …". `swappedType` is the type it is confused with. */
export const ANGLE_TYPES = {
  acute: { comparison: 'is narrower than a square corner', swappedType: 'obtuse' },
  right: { comparison: 'matches a square corner exactly' },
  obtuse: { comparison: 'is wider than a square corner', swappedType: 'acute' },
};

/** Rotations that leave no horizontal or vertical side of an upright figure near either axis. */
export const TILT_DEGREES = [25, 35, 55, 65, 115, 125, 145, 155];

/** Completes "The angle is …". */
export const DEGREE_RANGES = {
  acute: 'less than 90°',
  right: 'exactly 90°',
  obtuse: 'between 90° and 180°',
  straight: 'exactly 180°',
};
