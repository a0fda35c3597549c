import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { launchToHome } from '../support/appDriver';

it('disables the back swipe, which would conflict with the drawer', async () => {
  await launchToHome();

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled).toBe(false);
});
