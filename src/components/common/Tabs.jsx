import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import AppText from './AppText';
import PressableSurface from './PressableSurface';

// iOS has no trait for `tab`, so VoiceOver would present a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** @param {string[]} props.labels */
export default function Tabs({ labels, selectedLabel, onSelect }) {
  return (
    <View role="tablist" style={styles.list}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <PressableSurface
            key={label}
            variant="plain"
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="smallLabel"
              color={isSelected ? colors.primary : colors.mutedText}
              isCentered
            >
              {label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.tiny,
    borderRadius: radii.medium,
    backgroundColor: colors.layer3,
  },
  tab: { flexGrow: 1, paddingHorizontal: spacing.small, borderRadius: radii.small },
  selectedTab: { backgroundColor: colors.card },
});
