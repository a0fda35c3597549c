import { StyleSheet, Text } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

/**
 * All text goes through this component, which applies the font size setting and the system's font
 * scale. Native scaling is off, because Android's `maxFontSizeMultiplier` ignores `lineHeight`.
 * @param {keyof textVariants} [props.variant]
 * @param {number} [props.sizeRatio] Scales the variant, as for the terms of a fraction.
 */
export default function AppText({
  variant = 'body',
  color = colors.text,
  isBold = false,
  isCentered = false,
  sizeRatio = 1,
  style,
  ...textProps
}) {
  const { textScale } = useDisplay();
  const { family, boldFamily, fontSize, lineHeight } = textVariants[variant];
  const variantStyle = {
    color,
    fontFamily: isBold ? boldFamily : family,
    fontSize: fontSize * textScale * sizeRatio,
    lineHeight: lineHeight * textScale * sizeRatio,
  };

  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, isCentered && styles.centered, variantStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps only if it may shrink.
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
