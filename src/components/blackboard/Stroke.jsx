import { memo } from 'react';
import { Path } from 'react-native-svg';
import { DRAWING_TOOLS } from './drawingTools';

function Stroke({ toolId, path }) {
  const { color, strokeWidth } = DRAWING_TOOLS[toolId];
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export default memo(Stroke);
