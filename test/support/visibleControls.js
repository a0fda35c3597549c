import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Returns the native views that respond to a tap. While a dialog is open, only its own count. */
export function getVisibleControls() {
  const [modal] = screen.UNSAFE_root.findAll((node) => node.type === 'Modal');
  return (modal ?? screen.UNSAFE_root)
    .findAll((node) => typeof node.type === 'string' && Boolean(node.props.onClick))
    .filter((control) => !isHiddenFromAccessibility(control));
}
