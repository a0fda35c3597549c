import { fractionsDecimalsChapters } from './chapters/fractionsDecimals.js';
import { geometryChapters } from './chapters/geometry.js';
import { graphsStatisticsChapters } from './chapters/graphsStatistics.js';
import { measurementDataChapters } from './chapters/measurementData.js';
import { numbersOperationsChapters } from './chapters/numbersOperations.js';

/**
 * Every chapter, sorted by theme and then by `order`, which starts at 1 in each theme.
 * @type {Array<{ id: string, themeId: string, order: number, title: string, standardCode: string, prerequisiteIds: string[] }>}
 */
export const chapters = [
  ...numbersOperationsChapters,
  ...measurementDataChapters,
  ...graphsStatisticsChapters,
  ...fractionsDecimalsChapters,
  ...geometryChapters,
];
