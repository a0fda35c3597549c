import Svg, { G, Line, Rect } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import { DRAWING_TOOLS } from './drawingTools';

const ICON_SIZE = 32;

/** A stick of chalk, or a felt eraser with a wooden back. */
export default function ToolIcon({ toolId }) {
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} aria-hidden>
      {toolId === 'eraser' ? (
        <G stroke={colors.text} strokeWidth={2} transform="rotate(-20 16 16)">
          <Rect x={4} y={14} width={24} height={10} rx={2} fill={colors.layer4} />
          <Rect x={3} y={8} width={26} height={9} rx={3} fill={colors.boardFrame} />
        </G>
      ) : (
        <G stroke={colors.text} strokeWidth={2} transform="rotate(-45 16 16)">
          <Rect x={2} y={10} width={28} height={12} rx={4} fill={DRAWING_TOOLS[toolId].color} />
          <Line x1={8} y1={10} x2={8} y2={22} />
        </G>
      )}
    </Svg>
  );
}
