import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';

/** Returns a time on the current day. A tablet can stay on one screen overnight. */
export function useCurrentDate() {
  const { getCurrentDate } = useServices();
  const [currentDate, setCurrentDate] = useState(getCurrentDate);

  const refreshDate = useCallback(() => {
    const now = getCurrentDate();
    setCurrentDate((date) => (date.toDateString() === now.toDateString() ? date : now));
  }, [getCurrentDate]);
  useFocusEffect(refreshDate);
  useAppStateListener(refreshDate);

  return currentDate;
}
