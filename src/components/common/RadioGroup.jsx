import { View } from 'react-native';
import AppText from './AppText';
import WrappingRow from './WrappingRow';
import RadioOption from './RadioOption';

/** @param {Array<{ value, label: string }>} props.options */
export default function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <WrappingRow minCellWidth="48%">
        {options.map((option) => (
          <RadioOption
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="choice">{option.label}</AppText>
          </RadioOption>
        ))}
      </WrappingRow>
    </View>
  );
}
