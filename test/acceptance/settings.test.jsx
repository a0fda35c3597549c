import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  launchToHome,
  openAdultScreen,
  openPlayer,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { finishQuiz, startPractice } from '../support/quizDriver';

function setSystemFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

describe('with a system font scale of 3', () => {
  beforeEach(async () => {
    setSystemFontScale(3);
    await launchToHome();
    await startPractice('place-value');
  });

  it('limits both font size and line height to 2 times', () => {
    expect(screen.getByText('Clue')).toHaveStyle({ fontSize: 13 * 2, lineHeight: 17 * 2 });
    expect(screen.getByText('Clue')).toHaveProp('allowFontScaling', false);
  });

  it('limits the fixed controls to 1.4 times', () => {
    expect(screen.getByText('Check')).toHaveStyle({ fontSize: 17 * 1.4 });
  });
});

it('grows quiz text by 1.4 at Extra large, also after a relaunch', async () => {
  setSystemFontScale(1);
  const services = await launchToHome();
  await openAdultScreen('Settings');
  await pressControl('Extra large');
  await relaunchApp(services);
  await openPlayer('Sam');
  await startPractice('place-value');

  expect(screen.getByText('Check')).toHaveStyle({ fontSize: 17 * 1.4 });
});

it('plays no sound when sound effects are off', async () => {
  const { sound } = await launchToHome();
  await openAdultScreen('Settings');
  await pressControl('Sound effects');
  await pressControl('Back');
  await startPractice('place-value');
  await finishQuiz();

  expect(sound.playedSounds).toEqual([]);
});
