import { useNavigation } from '@react-navigation/native';
import NoPinsScene from '../../assets/illustrations/states/no-pins.svg';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTranslator } from '../../providers/translator';

export function NoPins() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <ScrollContent>
      <EmptyState
        illustration={NoPinsScene}
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}
      >
        <Button label={t('map.openFields')} onPress={() => navigation.navigate('Fields')} />
      </EmptyState>
    </ScrollContent>
  );
}
