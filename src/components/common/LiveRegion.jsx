import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** The counterpart of `aria-live`, which only Android implements. */
export function announceOnIos(announcement) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  }
}

/** Has screen readers say `announcement` when it appears or changes. */
export default function LiveRegion({ announcement, ...viewProps }) {
  useEffect(() => announceOnIos(announcement), [announcement]);

  return <View accessible aria-live="polite" aria-label={announcement} {...viewProps} />;
}
