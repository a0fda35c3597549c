import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has screen readers say `announcement` when it appears or changes. Only Android has live regions. */
export default function LiveRegion({ announcement, ...viewProps }) {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  return <View accessible aria-live="polite" aria-label={announcement} {...viewProps} />;
}
