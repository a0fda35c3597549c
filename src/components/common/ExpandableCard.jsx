import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import Card from './Card';
import Icon from './Icon';
import PressableSurface from './PressableSurface';

/** A card whose `header` shows and hides its children. `label` names it for screen readers. */
export default function ExpandableCard({ label, header, isInitiallyExpanded = false, children }) {
  const [isExpanded, setExpanded] = useState(isInitiallyExpanded);
  return (
    <Card>
      <PressableSurface
        variant="plain"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View aria-hidden style={styles.header}>
          {header}
        </View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </PressableSurface>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  header: { flex: 1, gap: spacing.tiny },
});
