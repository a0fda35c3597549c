import { useRef, useState } from 'react';
import { extendStroke, startStroke } from '@/domain/blackboard';

/**
 * Turns the first finger on a view into a stroke, and ignores every other finger. The view keeps
 * the touch responder meanwhile, so no control can be pressed during a stroke.
 * @returns {{ stroke: object | null, responderProps: object }} `stroke` is the one in progress.
 */
export function useStrokeResponder(toolId, onStrokeEnd) {
  const [stroke, setStroke] = useState(null);
  // Several touch events can arrive between two renders, so the handlers read this ref.
  const gestureRef = useRef(null);

  function startGesture({ nativeEvent }) {
    const { identifier, locationX, locationY, pageX, pageY } = nativeEvent;
    const startedStroke = startStroke(toolId, { x: locationX, y: locationY });
    if (!startedStroke) return;
    // Moves use page coordinates: on Android, `locationX` refers to the view under the finger.
    const origin = { x: pageX - locationX, y: pageY - locationY };
    gestureRef.current = { identifier, origin, stroke: startedStroke };
    setStroke(startedStroke);
  }

  function findGestureTouch({ nativeEvent }) {
    const gesture = gestureRef.current;
    if (!gesture) return undefined;
    return nativeEvent.changedTouches.find((touch) => touch.identifier === gesture.identifier);
  }

  function moveGesture(event) {
    const touch = findGestureTouch(event);
    if (!touch) return;
    const gesture = gestureRef.current;
    const point = { x: touch.pageX - gesture.origin.x, y: touch.pageY - gesture.origin.y };
    gesture.stroke = extendStroke(gesture.stroke, point);
    setStroke(gesture.stroke);
  }

  function endGesture() {
    if (!gestureRef.current) return;
    onStrokeEnd(gestureRef.current.stroke);
    gestureRef.current = null;
    setStroke(null);
  }

  function handleTouchEnd(event) {
    if (findGestureTouch(event)) endGesture();
  }

  const responderProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startGesture,
    onResponderMove: moveGesture,
    onResponderEnd: handleTouchEnd,
    onResponderTerminate: endGesture,
  };
  return { stroke, responderProps };
}
