import { createBrowserFileService } from './browserFiles';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  return {
    files: createBrowserFileService(),
    // react-native-web has no sendAccessibilityEvent.
    moveAccessibilityFocus() {},
  };
}
