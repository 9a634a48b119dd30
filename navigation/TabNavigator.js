import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FieldsScreen } from '../screens/fields/FieldsScreen';
import { useIncomingFiles } from '../screens/import/useIncomingFiles';
import { MapScreen } from '../screens/map/MapScreen';
import { MeasuresScreen } from '../screens/measures/MeasuresScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { TabScreenLayout } from './TabScreenLayout';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useIncomingFiles();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={(props) => <TabScreenLayout {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Fields" getComponent={() => FieldsScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Measures" getComponent={() => MeasuresScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
