import { useState } from 'react';
import NoMatchesScene from '../../assets/illustrations/states/no-matches.svg';
import { ListContent } from '../../components/layout/ListContent';
import { SearchBar } from '../../components/layout/SearchBar';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { EmptyState } from '../../components/ui/EmptyState';
import { MEASURE_GROUPS } from '../../content/measures';
import { searchMeasures } from '../../domain/measureSearch';
import { useTranslator } from '../../providers/translator';
import { MeasureGroup } from './MeasureGroup';

/** The searchable catalogue, by group. `renderMeasure(measure, textProps)` renders a row. */
export function MeasureCatalog({ renderMeasure, footer }) {
  const { t, language, localizeText } = useTranslator();
  const [searchText, setSearchText] = useState('');
  const [groupKey, setGroupKey] = useState(null);

  function clearFilters() {
    setSearchText('');
    setGroupKey(null);
  }

  const groupOptions = [
    { value: null, label: t('measures.allGroups') },
    ...MEASURE_GROUPS.map((group) => ({ value: group.key, label: localizeText(group.title) })),
  ];

  return (
    <>
      <SearchBar label={t('measures.search')} value={searchText} onChangeText={setSearchText} />
      <ListContent
        header={
          <ChoiceChips
            isScrollable
            label={t('measures.groups')}
            options={groupOptions}
            value={groupKey}
            onChange={setGroupKey}
          />
        }
        data={searchMeasures({ searchText, groupKey, language })}
        keyExtractor={({ group }) => group.key}
        renderRow={(match) => <MeasureGroup {...match} renderMeasure={renderMeasure} />}
        empty={
          <EmptyState
            illustration={NoMatchesScene}
            title={t('measures.noMatchTitle')}
            message={t('measures.noMatchMessage')}
          >
            <Button variant="outlined" label={t('measures.showAll')} onPress={clearFilters} />
          </EmptyState>
        }
        footer={footer}
        scrollResetKey={searchText}
      />
    </>
  );
}
