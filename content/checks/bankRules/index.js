import androidResourceNames from './androidResourceNames.js';
import chapterCount from './chapterCount.js';
import figureTypes from './figureTypes.js';
import freeNeedResolution from './freeNeedResolution.js';
import illustrations from './illustrations.js';
import kindShares from './kindShares.js';
import misconceptionAverage from './misconceptionAverage.js';
import misconceptionList from './misconceptionList.js';
import pictureCount from './pictureCount.js';
import pictureUsage from './pictureUsage.js';
import prerequisites from './prerequisites.js';
import standardCoverage from './standardCoverage.js';

export const BANK_RULES = [
  androidResourceNames,
  chapterCount,
  figureTypes,
  freeNeedResolution,
  illustrations,
  kindShares,
  misconceptionAverage,
  misconceptionList,
  pictureCount,
  pictureUsage,
  prerequisites,
  standardCoverage,
];
