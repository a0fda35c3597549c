import { StyleSheet } from 'react-native';
import IconButton from '@/components/common/IconButton';
import PressableSurface from '@/components/common/PressableSurface';
import Row from '@/components/common/Row';
import { radii, spacing } from '@/theme/tokens';
import { DRAWING_TOOLS } from './drawingTools';
import ToolIcon from './ToolIcon';

export default function BlackboardToolbar({
  selectedToolId,
  canUndo,
  canClear,
  onSelectTool,
  onUndo,
  onClear,
}) {
  return (
    <Row style={styles.toolbar}>
      <Row role="radiogroup" aria-label="Chalk and eraser" style={styles.tools}>
        {Object.entries(DRAWING_TOOLS).map(([toolId, { label }]) => (
          <PressableSurface
            key={toolId}
            role="radio"
            variant={toolId === selectedToolId ? 'selected' : 'tonal'}
            aria-label={label}
            aria-checked={toolId === selectedToolId}
            onPress={() => onSelectTool(toolId)}
            style={styles.tool}
          >
            <ToolIcon toolId={toolId} />
          </PressableSurface>
        ))}
      </Row>
      <IconButton isRepeatable icon="undo" label="Undo" disabled={!canUndo} onPress={onUndo} />
      <IconButton icon="delete-outline" label="Clear" disabled={!canClear} onPress={onClear} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Six 44 pt controls and their gaps must fit 288 pt.
  toolbar: { gap: spacing.tiny },
  tools: { flex: 1, gap: spacing.tiny },
  tool: { flex: 1, maxWidth: 56, minHeight: 48, alignItems: 'center', borderRadius: radii.small },
});
