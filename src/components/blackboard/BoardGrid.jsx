import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Line } from 'react-native-svg';
import { createRange } from '@/domain/collections';
import { colors } from '@/theme/tokens';
import BoardLayer from './BoardLayer';

// In points. One cell holds one digit written with a finger.
const CELL_SIZE = 40;

function getLineOffsets(length) {
  return createRange(Math.floor(length / CELL_SIZE)).map((index) => (index + 1) * CELL_SIZE);
}

/** Drawn at the window's size and clipped by the board, so it needs no layout pass. */
function BoardGrid() {
  const { width, height } = useWindowDimensions();
  return (
    <BoardLayer>
      {getLineOffsets(width).map((x) => (
        <Line key={x} x1={x} y1={0} x2={x} y2={height} stroke={colors.boardGrid} />
      ))}
      {getLineOffsets(height).map((y) => (
        <Line key={y} x1={0} y1={y} x2={width} y2={y} stroke={colors.boardGrid} />
      ))}
    </BoardLayer>
  );
}

export default memo(BoardGrid);
