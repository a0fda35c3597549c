import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Disables iOS's back swipe while the caller is mounted. From iOS 26 the swipe can start anywhere
 * on the screen, so it would cancel every touch that moves to the right.
 */
export function useDisabledBackSwipe() {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
