import { screen } from '@testing-library/react-native';
import {
  launchToHome,
  openAdultScreen,
  openPlayer,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { finishQuiz, startPractice } from '../support/quizDriver';

it('grows quiz text by 1.4 at Extra large, also after a relaunch', async () => {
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
