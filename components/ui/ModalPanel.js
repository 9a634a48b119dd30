import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useAnnouncement } from './useAnnouncement';

const MAX_HEIGHT_RATIO = 0.8;
const MAX_WIDTH = 480;

/** A panel above the screen, at its 'center' or 'bottom'. Android Back calls `onDismiss`. */
export function ModalPanel({ isVisible, position, title, onDismiss, children }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { width, height } = useWindowDimensions();
  // Paper splits a style between two views on iOS, which separates `maxWidth` from `width`.
  const panelWidth = Math.min(width - 2 * styles[position].padding, MAX_WIDTH);
  useAnnouncement(isVisible && title);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles[position]}
        contentContainerStyle={[
          styles.panel,
          {
            width: panelWidth,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        <View role="dialog" aria-label={title} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  center: { justifyContent: 'center', padding: spacing.xl },
  bottom: { justifyContent: 'flex-end', padding: spacing.sm },
  panel: {
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radii.hero,
    borderWidth: sizes.border,
  },
});
