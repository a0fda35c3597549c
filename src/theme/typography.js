import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const fontSources = {
  Lexend_500Medium,
  Lexend_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
};

/** The limit on the app's font scale multiplied by the operating system's. */
export const MAX_TEXT_SCALE = 2;
/** The same limit for keypads, headers and footers. It equals the largest font size setting. */
export const MAX_FIXED_TEXT_SCALE = 1.4;

// Each weight is a family of its own: on Android, `fontWeight` would select the system font.
const bodyFont = { family: 'PlusJakartaSans_500Medium', boldFamily: 'PlusJakartaSans_700Bold' };
const displayFont = { family: 'Lexend_500Medium', boldFamily: 'Lexend_700Bold' };
const headingFont = { family: 'Lexend_700Bold', boldFamily: 'Lexend_700Bold' };

export const textVariants = {
  score: { ...headingFont, fontSize: 44, lineHeight: 54 },
  title: { ...headingFont, fontSize: 28, lineHeight: 36 },
  heading: { ...headingFont, fontSize: 21, lineHeight: 27 },
  prompt: { ...displayFont, fontSize: 19, lineHeight: 27 },
  label: { ...headingFont, fontSize: 17, lineHeight: 22 },
  choice: { ...displayFont, fontSize: 17, lineHeight: 23 },
  smallLabel: { ...headingFont, fontSize: 15, lineHeight: 20 },
  tag: { ...displayFont, fontSize: 13, lineHeight: 17 },
  body: { ...bodyFont, fontSize: 17, lineHeight: 25 },
  caption: { ...bodyFont, fontSize: 15, lineHeight: 21 },
};
