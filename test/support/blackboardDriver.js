import { fireEvent, screen } from '@testing-library/react-native';
import Stroke from '@/components/blackboard/Stroke';

const BOARD_ORIGIN = { x: 16, y: 200 };

/**
 * Sends a responder event to the board.
 * @param {{ x: number, y: number, identifier?: number }} point Relative to the board.
 */
export function sendTouch(eventName, { x, y, identifier = 0 }) {
  const touch = {
    identifier,
    locationX: x,
    locationY: y,
    pageX: BOARD_ORIGIN.x + x,
    pageY: BOARD_ORIGIN.y + y,
  };
  fireEvent(screen.getByLabelText('Drawing area'), eventName, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

export function drawHorizontalLine(y) {
  sendTouch('responderGrant', { x: 10, y });
  sendTouch('responderMove', { x: 90, y });
  sendTouch('responderEnd', { x: 90, y });
}

/** Returns the `{ toolId, path }` of each stroke on the board, including one in progress. */
export function getShownStrokes() {
  return screen.UNSAFE_queryAllByType(Stroke.type).map((stroke) => stroke.props);
}
