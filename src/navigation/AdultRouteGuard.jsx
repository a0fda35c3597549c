import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// A named import, so that Metro evaluates the gate on first use and not at launch.
import { ParentalGate } from '@/components/gate/ParentalGate';
import { useGateStore } from '@/hooks/useAppContext';
import { ADULT_ROUTES } from './routes';

/** Shows the parental gate in place of an adult screen whenever there is no pass. */
export default function AdultRouteGuard({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { hasPass, grantPass } = useGateStore((state) => state);
  // Once opened, the screen is hidden rather than unmounted, so an expired pass loses no input.
  const [wasOpened, setOpened] = useState(hasPass);
  if (hasPass && !wasOpened) setOpened(true);

  function leaveAdultRoutes() {
    const { routes } = navigation.getState();
    const adultRouteCount = routes.filter((route) => route.name in ADULT_ROUTES).length;
    navigation.dispatch(StackActions.pop(adultRouteCount));
  }

  return (
    <>
      {wasOpened && <View style={hasPass ? styles.visible : styles.hidden}>{children}</View>}
      {!hasPass && isFocused && <ParentalGate onPass={grantPass} onClose={leaveAdultRoutes} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
