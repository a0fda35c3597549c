import { StyleSheet, View } from 'react-native';
import MathText from '@/components/common/MathText';
import RadioOption from '@/components/common/RadioOption';
import { getSpokenText } from '@/domain/spokenText';
import { spacing } from '@/theme/tokens';

export default function ChoiceInput({ choices, entry, onChange }) {
  return (
    <View role="radiogroup" aria-label="Choices" style={styles.list}>
      {choices.map((choice) => (
        <RadioOption
          key={choice}
          label={getSpokenText(choice)}
          isSelected={choice === entry.value}
          onPress={() => onChange({ value: choice })}
        >
          <View aria-hidden>
            <MathText variant="choice" text={choice} />
          </View>
        </RadioOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
});
