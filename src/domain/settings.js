export const FONT_SCALES = { small: 0.9, medium: 1, large: 1.2, extraLarge: 1.4 };
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export const DEFAULT_SETTINGS = {
  fontScale: FONT_SCALES.medium,
  speechOn: true,
  speechRate: 1,
  soundOn: true,
};
