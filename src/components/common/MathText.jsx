import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMathText, splitLines } from '@/domain/mathText';
import { bindEquations, splitIntoPhrases } from '@/domain/mathWords';
import { getSpokenText } from '@/domain/spokenText';
import { useAccessibilityFocus } from '@/hooks/useAccessibilityFocus';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, spacing } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';
import AppText from './AppText';
import BlankBox from './BlankBox';
import StackedFraction from './StackedFraction';

const SPACE_WIDTH_RATIO = 0.25;
// The characters of an equation that fit the narrowest text column, at a text scale of 1.
const MIN_LINE_LENGTH = 21;

function renderTokens(tokens, textProps) {
  return tokens.map((token, index) => {
    const tokenProps = { ...textProps, isBold: token.isBold };
    if (token.type === 'blank') return <BlankBox key={index} {...tokenProps} />;
    if (token.type === 'fraction') {
      return <StackedFraction key={index} fraction={token} {...tokenProps} />;
    }
    return (
      <AppText key={index} {...tokenProps}>
        {token.text}
      </AppText>
    );
  });
}

// A single element needs no view around it.
function groupElements(elements, style, key) {
  if (elements.length === 1) return <Fragment key={key}>{elements}</Fragment>;
  return (
    <View key={key} style={style}>
      {elements}
    </View>
  );
}

function MathLine({ line, ...textProps }) {
  const { textScale } = useDisplay();
  const tokens = parseMathText(line);
  if (tokens.every((token) => token.type === 'text')) {
    const boundLine = bindEquations(line, MIN_LINE_LENGTH / textScale);
    const hasBoldText = tokens.some((token) => token.isBold);
    return (
      <AppText {...textProps}>
        {hasBoldText ? renderTokens(parseMathText(boundLine), textProps) : boundLine}
      </AppText>
    );
  }

  // Native text cannot center a view on its line, so such a line wraps word by word instead.
  const columnGap = textVariants[textProps.variant].fontSize * textScale * SPACE_WIDTH_RATIO;
  const lineStyle = [styles.line, { columnGap }];
  const renderWord = (word, index) =>
    groupElements(renderTokens(word, textProps), styles.word, index);
  const renderPhrase = (phrase, index) => groupElements(phrase.map(renderWord), lineStyle, index);
  return <View style={lineStyle}>{splitIntoPhrases(tokens).map(renderPhrase)}</View>;
}

/** Shows math text with stacked fractions. Screen readers get `spokenSource` in words. */
function MathText({
  text,
  spokenSource = text,
  variant = 'body',
  color = colors.text,
  isFocusedOnMount = false,
  style,
}) {
  const viewRef = useAccessibilityFocus(isFocusedOnMount);
  return (
    <View
      ref={viewRef}
      accessible
      aria-label={getSpokenText(spokenSource)}
      style={[styles.text, style]}
    >
      {splitLines(text).map((line, index) => (
        <MathLine key={index} line={line} variant={variant} color={color} />
      ))}
    </View>
  );
}

export default memo(MathText);

const styles = StyleSheet.create({
  text: { flexShrink: 1, gap: spacing.tiny },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
