import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPanel } from './ModalPanel';

/** A titled, virtualised list at the bottom of the screen. */
export function BottomSheet({ isVisible, title, onDismiss, ...listProps }) {
  const { t } = useTranslator();
  return (
    <ModalPanel isVisible={isVisible} position="bottom" title={title} onDismiss={onDismiss}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="headline" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
      <FlatList contentContainerStyle={styles.list} {...listProps} />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingBottom: 0 },
  title: { flex: 1, paddingLeft: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
