import { StyleSheet, View } from 'react-native';
import { BLANK } from '@/domain/mathText';
import AppText from './AppText';
import BlankBox from './BlankBox';

const TERM_SIZE_RATIO = 0.85;

function FractionTerm({ term, ...textProps }) {
  if (term === BLANK) return <BlankBox {...textProps} />;
  return (
    <AppText sizeRatio={TERM_SIZE_RATIO} {...textProps}>
      {term}
    </AppText>
  );
}

/** Shows a fraction token from `parseMathText`. `textProps` go to AppText and include `color`. */
export default function StackedFraction({ fraction, ...textProps }) {
  return (
    <View style={styles.mixedNumber}>
      {fraction.whole !== null && <AppText {...textProps}>{fraction.whole}</AppText>}
      <View style={styles.stack}>
        <FractionTerm term={fraction.numerator} {...textProps} />
        <View style={[styles.bar, { backgroundColor: textProps.color }]} />
        <FractionTerm term={fraction.denominator} {...textProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mixedNumber: { flexDirection: 'row', alignItems: 'center' },
  stack: { alignItems: 'center', marginHorizontal: 3 },
  // The negative margins pull the terms in to the bar, and extend the bar past them.
  bar: { alignSelf: 'stretch', height: 1.5, marginVertical: -1.5, marginHorizontal: -1.5 },
});
