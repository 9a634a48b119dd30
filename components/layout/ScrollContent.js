import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { contentColumn, sizes, spacing } from '../../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';

/**
 * A screen's scrolling column, above an optional `footer`. With `hasInputs`, the focused input
 * and its error message scroll clear of the keyboard and of the footer on top of it.
 * It scrolls to the top when `scrollResetKey` changes.
 */
export function ScrollContent({ hasInputs = false, footer, footerHint, scrollResetKey, children }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const measureFooter = (event) => setFooterHeight(event.nativeEvent.layout.height);
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (scrollResetKey) scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const column = (
    <View style={[styles.column, { marginBottom: footer ? 0 : bottomInset }]}>{children}</View>
  );

  return (
    <>
      {hasInputs ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + sizes.button}
          keyboardShouldPersistTaps="handled"
        >
          {column}
        </KeyboardAwareScrollView>
      ) : (
        <ScrollView ref={scrollViewRef} tabIndex={0}>
          {column}
        </ScrollView>
      )}
      {footer && (
        <ScreenFooter hint={footerHint} onLayout={hasInputs ? measureFooter : undefined}>
          {footer}
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
});
