import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useGateStore, usePlayerStore } from '@/hooks/useAppContext';
import { useDisplay } from '@/hooks/useDisplay';
import { colors } from '@/theme/tokens';
import AdultRouteGuard from './AdultRouteGuard';
import { ADULT_ROUTES, OPEN_ROUTES, PLAYER_ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

/** Unmounts a player's screens as soon as that player is deleted. */
function PlayerRouteGuard({ children }) {
  const hasActivePlayer = usePlayerStore((state) => state.activePlayerId !== null);
  return hasActivePlayer ? children : null;
}

const renderPlayerLayout = ({ children }) => <PlayerRouteGuard>{children}</PlayerRouteGuard>;
const renderAdultLayout = ({ children }) => <AdultRouteGuard>{children}</AdultRouteGuard>;

function renderRoutes(routes) {
  return Object.entries(routes).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

export default function RootNavigator() {
  const { isMotionReduced } = useDisplay();
  const revokePass = useGateStore((state) => state.revokePass);

  function handleStateChange({ routes, index }) {
    if (!(routes[index].name in ADULT_ROUTES)) revokePass();
  }

  // `onReady` covers the error boundary, which mounts the navigator afresh without a state change.
  return (
    <NavigationContainer theme={theme} onReady={revokePass} onStateChange={handleStateChange}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {renderRoutes(OPEN_ROUTES)}
        <Stack.Group screenLayout={renderPlayerLayout}>{renderRoutes(PLAYER_ROUTES)}</Stack.Group>
        <Stack.Group screenLayout={renderAdultLayout}>{renderRoutes(ADULT_ROUTES)}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
