import { colors } from '@/theme/tokens';

/** Keyed by tool id. The eraser paints in the board's color, below the grid. */
export const DRAWING_TOOLS = {
  whiteChalk: { label: 'White chalk', color: colors.whiteChalk, strokeWidth: 4 },
  yellowChalk: { label: 'Yellow chalk', color: colors.yellowChalk, strokeWidth: 4 },
  blueChalk: { label: 'Blue chalk', color: colors.blueChalk, strokeWidth: 4 },
  eraser: { label: 'Eraser', color: colors.board, strokeWidth: 28 },
};
