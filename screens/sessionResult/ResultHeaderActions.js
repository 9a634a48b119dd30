import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { HeaderMenu } from '../../components/layout/HeaderMenu';
import { useTranslator } from '../../providers/translator';

export function ResultHeaderActions({ session, onDelete }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  const openScreen = (routeName) =>
    navigation.navigate(routeName, { fieldId: session.fieldId, sessionId: session.id });

  const options = [
    { icon: 'pencil-outline', label: t('sessions.edit'), onPress: () => openScreen('EditSession') },
    {
      icon: 'format-list-checks',
      label: t('actions.title'),
      onPress: () => openScreen('ActionList'),
    },
    {
      icon: 'trash-can-outline',
      label: t('sessions.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];

  return (
    <>
      <HeaderButton
        icon="compare-horizontal"
        label={t('compare.title')}
        onPress={() => openScreen('Compare')}
      />
      <HeaderButton
        icon="export-variant"
        label={t('reports.sharePdf')}
        onPress={() => openScreen('SharePdf')}
      />
      <HeaderMenu title={formatDate(session.date)} options={options} />
    </>
  );
}
