/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  return {
    // react-native-web has no sendAccessibilityEvent.
    moveAccessibilityFocus() {},
  };
}
