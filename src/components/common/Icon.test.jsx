import { render } from '@testing-library/react-native';
import Icon from './Icon';

it('warns about a name that the icon font lacks, which fails any test that shows it', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  render(<Icon name="rocket" />).unmount();

  expect(warn).toHaveBeenCalledWith(expect.stringContaining('"rocket" is not a valid icon name'));
});
