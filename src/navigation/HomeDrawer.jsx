import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import DrawerMenu from '@/components/home/DrawerMenu';
import { useDisabledBackSwipe } from '@/hooks/useDisabledBackSwipe';
import HomeScreen from '@/screens/HomeScreen';
import { colors } from '@/theme/tokens';

const Drawer = createDrawerNavigator();

const renderDrawerContent = ({ navigation }) => <DrawerMenu navigation={navigation} />;

export default function HomeDrawer() {
  // The swipe that opens the drawer would otherwise return to the player picker.
  useDisabledBackSwipe();

  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: styles.drawer,
    overlayColor: colors.scrim,
    overlayAccessibilityLabel: 'Close menu',
  };
  return (
    <Drawer.Navigator drawerContent={renderDrawerContent} screenOptions={screenOptions}>
      <Drawer.Screen name="Home" component={HomeScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  // Leaves a 44 pt strip to tap on a 320 pt screen.
  drawer: { width: 276, backgroundColor: colors.background, overflow: 'hidden' },
});
