import { StyleSheet } from 'react-native';
import Icon from './Icon';
import PressableSurface from './PressableSurface';

export default function IconButton({ icon, label, style, ...surfaceProps }) {
  return (
    <PressableSurface
      variant="tonal"
      aria-label={label}
      style={[styles.button, style]}
      {...surfaceProps}
    >
      <Icon name={icon} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
