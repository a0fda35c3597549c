import { colors } from './colors';

export { colors, themeColors } from './colors';

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const radii = { small: 12, medium: 16, large: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 480;

/** The outline and thick bottom edge of cards and controls. */
export const raisedSurface = {
  backgroundColor: colors.card,
  borderColor: colors.outline,
  borderWidth: 2,
  borderBottomWidth: 5,
  borderRadius: radii.medium,
};
