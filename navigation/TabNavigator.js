import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FieldsScreen } from '../screens/fields/FieldsScreen';
import { MeasuresScreen } from '../screens/measures/MeasuresScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Fields" getComponent={() => FieldsScreen} />
      <Tab.Screen name="Measures" getComponent={() => MeasuresScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
