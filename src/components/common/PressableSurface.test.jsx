import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Animated } from 'react-native';
import { DisplayContext } from '@/hooks/useDisplay';
import PressableSurface from './PressableSurface';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

function pressSurface(display) {
  render(
    <DisplayContext value={display}>
      <PressableSurface aria-label="Go" onPress={() => {}} />
    </DisplayContext>,
  );
  fireEvent(screen.getByLabelText('Go'), 'pressIn');
}

afterEach(() => jest.clearAllMocks());

it('gives a light haptic', () => {
  pressSurface({ isMotionReduced: true });

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it.each([
  { isMotionReduced: false, expectedSpringCount: 1 },
  { isMotionReduced: true, expectedSpringCount: 0 },
])(
  'starts $expectedSpringCount springs when isMotionReduced is $isMotionReduced',
  ({ isMotionReduced, expectedSpringCount }) => {
    const spring = jest.spyOn(Animated, 'spring').mockReturnValue({ start() {} });
    pressSurface({ isMotionReduced });

    expect(spring).toHaveBeenCalledTimes(expectedSpringCount);
  },
);
