import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Section } from '../../components/ui/Section';
import { useSheet } from '../../components/ui/useSheet';
import { FIELD_SORT_ORDERS } from '../../domain/fieldList';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { UnfinishedSessions } from './UnfinishedSessions';

export function FieldListHeader({ filters, unfinishedSessions }) {
  const { t } = useTranslator();
  const { openSheet, sheetProps } = useSheet();

  const farmOptions = [
    { value: null, label: t('fields.allFarms') },
    ...filters.farmNames.map((name) => ({ value: name, label: name })),
  ];
  const sortOptions = FIELD_SORT_ORDERS.map((sortOrder) => ({
    label: t(`fields.sortOrders.${sortOrder}`),
    isSelected: sortOrder === filters.sortOrder,
    onPress: () => filters.setSortOrder(sortOrder),
  }));
  const sortLabel = t(`fields.sortOrders.${filters.sortOrder}`);
  const sortButton = (
    <Button
      variant="text"
      label={sortLabel}
      aria-label={`${t('fields.sort')}: ${sortLabel}`}
      trailingIcon="sort-variant"
      onPress={openSheet}
    />
  );

  return (
    <>
      {unfinishedSessions.length > 0 && <UnfinishedSessions sessions={unfinishedSessions} />}
      {filters.hasFarmFilter && (
        <ChoiceChips
          isScrollable
          label={t('fields.farm')}
          options={farmOptions}
          value={filters.farmName}
          onChange={filters.setFarmName}
        />
      )}
      <Section
        title={t('fields.heading')}
        suffix={filters.visibleFields.length}
        action={sortButton}
        style={styles.heading}
      />
      <OptionSheet title={t('fields.sort')} options={sortOptions} {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  // The sort button's touch target supplies the space below the heading.
  heading: { marginBottom: -spacing.md },
});
