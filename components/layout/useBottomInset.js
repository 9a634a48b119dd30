import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the height at the bottom of the screen that the home bar and the tab bar cover. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + spacing.md + sizes.tabBar : bottom;
}
