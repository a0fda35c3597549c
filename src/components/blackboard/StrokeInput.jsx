import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { getStrokePath } from '@/domain/blackboard';
import { useStrokeResponder } from '@/hooks/useStrokeResponder';
import { colors } from '@/theme/tokens';
import BoardLayer from './BoardLayer';
import { DRAWING_TOOLS } from './drawingTools';
import Stroke from './Stroke';

/** Receives touches and owns the stroke in progress, so a move re-renders only this component. */
export default function StrokeInput({ toolId, onStrokeEnd }) {
  const { stroke, responderProps } = useStrokeResponder(toolId, onStrokeEnd);
  return (
    <View accessible role="img" aria-label="Drawing area" style={styles.input} {...responderProps}>
      <BoardLayer>
        {stroke && <Stroke toolId={stroke.toolId} path={getStrokePath(stroke)} />}
        {stroke?.toolId === 'eraser' && (
          <Circle
            cx={stroke.lastPoint.x}
            cy={stroke.lastPoint.y}
            r={DRAWING_TOOLS.eraser.strokeWidth / 2}
            fill="none"
            stroke={colors.whiteChalk}
          />
        )}
      </BoardLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes this view the touch target, which `locationX` and `locationY` refer to.
  input: { flex: 1, pointerEvents: 'box-only' },
});
