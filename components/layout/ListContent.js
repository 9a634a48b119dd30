import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { contentColumn, spacing } from '../../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';

/**
 * A screen's virtualised column: `header`, then `renderRow(item)` for each item of `data` or else
 * `empty`, above an optional `footer`. It scrolls to the top when `scrollResetKey` changes.
 */
export function ListContent({
  header,
  renderRow,
  empty,
  footer,
  footerHint,
  scrollResetKey,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(footer ? 0 : bottomInset, keyboardHeight);
  const wrapInCell = (content) => (content ? <View style={styles.cell}>{content}</View> : null);
  const listRef = useRef(null);

  useEffect(() => {
    if (scrollResetKey) listRef.current.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        ListHeaderComponent={wrapInCell(header)}
        renderItem={({ item }) => wrapInCell(renderRow(item))}
        ListEmptyComponent={wrapInCell(empty)}
        keyExtractor={(item) => item.id}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        // By default the list follows its first visible row when the rows are sorted or filtered.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
        {...listProps}
      />
      {footer && <ScreenFooter hint={footerHint}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
