import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './ScreenHeader';

/** The frame of every screen: the header above the content. */
export function Screen({ children, ...headerProps }) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const frameStyle = { backgroundColor: colors.background, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, frameStyle]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
