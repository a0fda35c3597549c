import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { colors } from '@/theme/tokens';

export const iconFontSources = MaterialIcons.font;

/** A decorative Material icon. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 24, color = colors.text }) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
