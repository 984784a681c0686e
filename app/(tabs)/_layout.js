import { Tabs } from 'expo-router/js-tabs';
import { enableScreens } from 'react-native-screens';
import RoleGuard from '../../src/components/shell/RoleGuard';
import TabBar from '../../src/components/shell/TabBar';

// Off by default in a browser, where the tabs behind would stay within the keyboard's reach.
enableScreens();

export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <RoleGuard {...screen} />}
      tabBar={(bar) => <TabBar {...bar} />}
    />
  );
}
