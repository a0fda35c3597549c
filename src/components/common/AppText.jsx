import { StyleSheet, Text } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { colors } from '@/theme/tokens';
import { MAX_TEXT_SCALE, textVariants } from '@/theme/typography';

/**
 * All text goes through this component, which applies the font size setting.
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
  const { fontScale } = useDisplay();
  const { family, boldFamily, fontSize, lineHeight } = textVariants[variant];
  const variantStyle = {
    color,
    fontFamily: isBold ? boldFamily : family,
    fontSize: fontSize * fontScale * sizeRatio,
    lineHeight: lineHeight * fontScale * sizeRatio,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE / fontScale}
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
