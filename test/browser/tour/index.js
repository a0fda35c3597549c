// A tour is `{ name, getStorageEntries?, run(page, inspectScreen) }`. It starts at the player picker, and
// calls `inspectScreen(screenName)` at each screen. The layout test and the screenshots share the tours.
import { adultTours } from './adultTours.js';
import { backupTours } from './backupTours.js';
import { childTours } from './childTours.js';
import { classroomTours } from './classroomTours.js';
import { documentTours } from './documentTours.js';
import { feedbackTours } from './feedbackTours.js';
import { toolTours } from './toolTours.js';

export const tours = [
  ...childTours,
  ...toolTours,
  ...adultTours,
  ...classroomTours,
  ...backupTours,
  ...documentTours,
  ...feedbackTours,
];
