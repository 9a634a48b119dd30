import NoMatchesScene from '../../assets/illustrations/states/no-matches.svg';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { ListContent } from '../../components/layout/ListContent';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { SearchBar } from '../../components/layout/SearchBar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTranslator } from '../../providers/translator';
import { FieldCard } from './FieldCard';
import { FieldListHeader } from './FieldListHeader';
import { NoFields } from './NoFields';
import { useFieldFilters } from './useFieldFilters';
import { useFieldsQuery } from './useFieldsQuery';

export function FieldsScreen({ navigation }) {
  const { t } = useTranslator();
  const query = useFieldsQuery();
  const filters = useFieldFilters(query.data?.fields);
  const title = t('common.appName');
  const addField = () => navigation.navigate('FieldEditor', { fieldId: null });

  if (!query.data) return <QueryFallback query={query} title={title} />;
  if (query.data.fields.length === 0) {
    return (
      <Screen title={title}>
        <NoFields onAdd={addField} onImport={() => navigation.navigate('Import', {})} />
      </Screen>
    );
  }

  const isSearching = filters.searchText !== null;
  const hasSeveralFarms = filters.hasFarmFilter && filters.farmName === null;
  const actions = (
    <>
      <HeaderButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'fields.closeSearch' : 'fields.search')}
        onPress={() => filters.setSearchText(isSearching ? null : '')}
      />
      <HeaderButton
        icon="file-chart-outline"
        label={t('reports.farmReport')}
        onPress={() => navigation.navigate('FarmReport', { farmName: filters.farmName })}
      />
      <HeaderButton icon="plus" label={t('fields.add')} onPress={addField} />
    </>
  );
  const noMatches = (
    <EmptyState
      illustration={NoMatchesScene}
      title={t('fields.noMatchTitle')}
      message={t('fields.noMatchMessage')}
    >
      <Button variant="outlined" label={t('fields.showAll')} onPress={filters.clearFilters} />
    </EmptyState>
  );

  return (
    <Screen title={title} actions={actions}>
      {isSearching && (
        <SearchBar
          autoFocus
          label={t('fields.search')}
          placeholder={t('fields.searchHint')}
          value={filters.searchText}
          onChangeText={filters.setSearchText}
        />
      )}
      <ListContent
        header={
          <FieldListHeader
            filters={filters}
            unfinishedSessions={isSearching ? [] : query.data.unfinishedSessions}
          />
        }
        data={filters.visibleFields}
        renderRow={(field) => <FieldCard field={field} isFarmShown={hasSeveralFarms} />}
        empty={noMatches}
        scrollResetKey={filters.searchText}
      />
    </Screen>
  );
}
