import glyphMap from '@assets/fonts/icon_glyphs.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import { colors } from '@/theme/tokens';

// To add an icon, list it in content/art/iconFont.js and run `npm run assets:build`.
const IconSet = createIconSet(glyphMap, 'FourleafIcons', require('@assets/fonts/icons.ttf'));

export const iconFontSources = IconSet.font;

/** A decorative Material icon. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 24, color = colors.text }) {
  return <IconSet name={name} size={size} color={color} aria-hidden />;
}
