import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { STACK_SCREENS } from './stackScreens';

const Stack = createStackNavigator();

export function AppNavigator() {
  const { colors, dark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors.background],
  );
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'none' : undefined,
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName="Tabs" screenOptions={screenOptions}>
        {Object.entries(STACK_SCREENS).map(([name, screenProps]) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
