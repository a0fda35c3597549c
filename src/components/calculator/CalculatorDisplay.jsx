import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import LiveRegion from '@/components/common/LiveRegion';
import Row from '@/components/common/Row';
import { getDisplayText, getExpressionText, isMemoryInUse } from '@/domain/calculator';
import { formatSpokenSymbols } from '@/domain/calculator/spokenSymbols';
import { formatNumber } from '@/domain/numberFormat';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, radii, spacing } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

// The advance of Lexend Bold's widest digit, as a share of the font size, rounded up.
const DIGIT_WIDTH_RATIO = 0.7;

/** A number is misread if it wraps, so a long `text` shrinks to fit one line. */
function Result({ text }) {
  const { textScale, isShort } = useDisplay();
  const [availableWidth, setAvailableWidth] = useState(0);
  const variant = isShort ? 'title' : 'score';
  const textWidth = text.length * DIGIT_WIDTH_RATIO * textVariants[variant].fontSize * textScale;
  const sizeRatio = availableWidth > 0 ? Math.min(1, availableWidth / textWidth) : 1;

  return (
    <LiveRegion
      testID="calculator-result"
      announcement={formatSpokenSymbols(text)}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={styles.result}
    >
      <AppText variant={variant} sizeRatio={sizeRatio} style={styles.rightAligned}>
        {text}
      </AppText>
    </LiveRegion>
  );
}

/** A long `text` scrolls sideways to keep its end in view. */
function Expression({ text }) {
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.expression}
    >
      {text !== '' && (
        <AppText
          variant="choice"
          color={colors.mutedText}
          aria-label={formatSpokenSymbols(text)}
          style={styles.rightAligned}
        >
          {text}
        </AppText>
      )}
    </ScrollView>
  );
}

export default function CalculatorDisplay({ state }) {
  return (
    <View style={styles.display}>
      <Expression text={getExpressionText(state)} />
      <Row>
        {isMemoryInUse(state) && (
          <AppText variant="smallLabel" color={colors.selection} aria-label="Memory in use">
            M
          </AppText>
        )}
        <Result text={formatNumber(getDisplayText(state))} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    paddingHorizontal: spacing.medium,
    borderWidth: 2,
    borderRadius: radii.medium,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  expression: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  result: { flex: 1 },
  rightAligned: { textAlign: 'right' },
});
