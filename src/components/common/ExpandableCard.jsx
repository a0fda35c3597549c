import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import Card from './Card';
import Icon from './Icon';
import PressableSurface from './PressableSurface';
import TextColumn from './TextColumn';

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
        <TextColumn aria-hidden style={styles.header}>
          {header}
        </TextColumn>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </PressableSurface>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tiny },
  header: { gap: spacing.tiny },
});
