import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/common/IconButton';
import {
  addStroke,
  clearDrawing,
  EMPTY_DRAWING,
  getVisibleStrokes,
  undoLastAction,
} from '@/domain/blackboard';
import { useDisabledBackSwipe } from '@/hooks/useDisabledBackSwipe';
import { colors, radii, spacing } from '@/theme/tokens';
import BlackboardToolbar from './BlackboardToolbar';
import BoardGrid from './BoardGrid';
import BoardLayer from './BoardLayer';
import Stroke from './Stroke';
import StrokeInput from './StrokeInput';

/**
 * Fills its parent. The parent owns `drawing`, so that it outlasts a closed board.
 * @param {Function} [props.onClose] Shows a Close control.
 */
export default function Blackboard({ drawing = EMPTY_DRAWING, onDrawingChange, onClose }) {
  const [toolId, setToolId] = useState('whiteChalk');
  const strokes = getVisibleStrokes(drawing);
  useDisabledBackSwipe();

  return (
    <View style={styles.blackboard}>
      <View style={styles.board}>
        <BoardLayer>
          {strokes.map((stroke, index) => (
            <Stroke key={index} toolId={stroke.toolId} path={stroke.path} />
          ))}
        </BoardLayer>
        <StrokeInput
          toolId={toolId}
          onStrokeEnd={(stroke) => onDrawingChange(addStroke(drawing, stroke))}
        />
        <View style={[StyleSheet.absoluteFill, styles.grid]}>
          <BoardGrid />
        </View>
        {onClose && (
          <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
        )}
      </View>
      <BlackboardToolbar
        selectedToolId={toolId}
        canUndo={drawing.length > 0}
        canClear={strokes.length > 0}
        onSelectTool={setToolId}
        onUndo={() => onDrawingChange(undoLastAction(drawing))}
        onClear={() => onDrawingChange(clearDrawing(drawing))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  blackboard: { flex: 1, gap: spacing.small },
  board: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 4,
    borderRadius: radii.large,
    borderColor: colors.boardFrame,
    backgroundColor: colors.board,
  },
  grid: { pointerEvents: 'none' },
  close: { position: 'absolute', top: spacing.tiny, right: spacing.tiny },
});
