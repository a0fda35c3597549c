import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { addStroke, EMPTY_DRAWING, startStroke } from '@/domain/blackboard';
import { createRange } from '@/domain/collections';
import { DisplayContext } from '@/hooks/useDisplay';
import { flushPromises } from '../../../test/support/appDriver';
import {
  drawHorizontalLine,
  getShownStrokes,
  sendTouch,
} from '../../../test/support/blackboardDriver';
import Blackboard from './Blackboard';

function StatefulBlackboard({ initialDrawing }) {
  const [drawing, setDrawing] = useState(initialDrawing);
  return <Blackboard drawing={drawing} onDrawingChange={setDrawing} />;
}

async function renderBlackboard(strokeCount = 0) {
  const navigation = { setOptions: jest.fn() };
  const drawing = createRange(strokeCount)
    .map((x) => startStroke('whiteChalk', { x, y: 5 }))
    .reduce(addStroke, EMPTY_DRAWING);
  render(
    <NavigationContext value={navigation}>
      <DisplayContext value={{ isMotionReduced: true }}>
        <StatefulBlackboard initialDrawing={drawing} />
      </DisplayContext>
    </NavigationContext>,
  );
  await flushPromises();
  return { navigation };
}

function countRenders(runAction) {
  const spies = [Svg, Path, Line].map((component) => jest.spyOn(component.prototype, 'render'));
  runAction();
  const [svgCount, pathCount, lineCount] = spies.map((spy) => spy.mock.calls.length);
  spies.forEach((spy) => spy.mockRestore());
  return { svgCount, pathCount, lineCount };
}

it.each([{ strokeCount: 0 }, { strokeCount: 500 }])(
  'renders one path in one Svg for a move with $strokeCount strokes drawn',
  async ({ strokeCount }) => {
    await renderBlackboard(strokeCount);
    sendTouch('responderGrant', { x: 10, y: 50 });

    const renderCounts = countRenders(() => sendTouch('responderMove', { x: 40, y: 50 }));

    expect(renderCounts).toEqual({ svgCount: 1, pathCount: 1, lineCount: 0 });
  },
);

it('renders only the new path when a stroke ends', async () => {
  await renderBlackboard(20);
  sendTouch('responderGrant', { x: 10, y: 50 });

  const { pathCount } = countRenders(() => sendTouch('responderEnd', { x: 10, y: 50 }));

  expect(pathCount).toBe(1);
});

it('draws the same stroke whatever a second finger does', async () => {
  await renderBlackboard();
  drawHorizontalLine(50);
  const [expectedStroke] = getShownStrokes();

  sendTouch('responderGrant', { x: 10, y: 50 });
  sendTouch('responderMove', { x: 200, y: 200, identifier: 1 });
  sendTouch('responderEnd', { x: 200, y: 200, identifier: 1 });
  sendTouch('responderMove', { x: 90, y: 50 });
  sendTouch('responderEnd', { x: 90, y: 50 });

  expect(getShownStrokes()).toEqual([expectedStroke, expectedStroke]);
});

it('ignores a second finger that stays down after the stroke', async () => {
  await renderBlackboard();
  drawHorizontalLine(50);
  const expectedStrokes = getShownStrokes();

  sendTouch('responderMove', { x: 200, y: 200, identifier: 1 });
  sendTouch('responderEnd', { x: 200, y: 200, identifier: 1 });

  expect(getShownStrokes()).toEqual(expectedStrokes);
});

it('finishes a stroke that the system interrupts', async () => {
  await renderBlackboard();

  sendTouch('responderGrant', { x: 10, y: 50 });
  sendTouch('responderTerminate', { x: 10, y: 50 });

  expect(screen.getByLabelText('Undo')).toBeEnabled();
});

it('draws nothing for a touch without a position', async () => {
  await renderBlackboard();

  drawHorizontalLine(undefined);

  expect(getShownStrokes()).toEqual([]);
});

it('disables the back swipe until it is unmounted', async () => {
  const { navigation } = await renderBlackboard();
  expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });

  screen.unmount();

  expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: true });
});
