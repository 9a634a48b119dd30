import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ProfileFrame } from '../../components/profile/ProfileFrame';
import { AppText } from '../../components/ui/AppText';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';

export function PhotoComparison({ sessions }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  return (
    <Section title={t('compare.photos')}>
      <View style={styles.row}>
        {sessions.map(({ id, date, structure: { photo, lines, layers } }) => (
          <Touchable
            key={id}
            accessibilityHint={t('sessions.viewPhoto')}
            style={styles.photo}
            onPress={() => navigation.navigate('Photo', { photo, lines, layers })}
          >
            <ProfileFrame photo={photo} lines={lines} />
            <AppText variant="detail" color="onSurfaceVariant">
              {formatDate(date)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
