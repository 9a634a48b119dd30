import { useMemo, useState } from 'react';
import { filterFieldsByFarm, searchFields, sortFields } from '../../domain/fieldList';
import { listDistinctNames } from '../../domain/names';

const NO_FIELDS = [];
const MIN_FILTERABLE_FARM_COUNT = 2;

/** Holds the list's search, sort order and farm. `searchText` is null while the search is closed. */
export function useFieldFilters(fields = NO_FIELDS) {
  const [searchText, setSearchText] = useState(null);
  const [sortOrder, setSortOrder] = useState('name');
  const [chosenFarmName, setFarmName] = useState(null);
  const [fieldCount, setFieldCount] = useState(fields.length);

  const farmNames = useMemo(
    () => listDistinctNames(fields.map((field) => field.farmName)),
    [fields],
  );
  const hasFarmFilter = farmNames.length >= MIN_FILTERABLE_FARM_COUNT;
  // The chosen farm may have been renamed or have lost its last field.
  const farmName = hasFarmFilter && farmNames.includes(chosenFarmName) ? chosenFarmName : null;

  const sortedFields = useMemo(() => sortFields(fields, sortOrder), [fields, sortOrder]);
  const visibleFields = useMemo(
    () => searchFields(filterFieldsByFarm(sortedFields, farmName), searchText ?? ''),
    [sortedFields, farmName, searchText],
  );

  function clearFilters() {
    setSearchText(null);
    setFarmName(null);
  }

  // A filter must not hide a field that has just been added or imported.
  if (fields.length !== fieldCount) {
    setFieldCount(fields.length);
    if (fields.length > fieldCount) clearFilters();
  }

  return {
    visibleFields,
    searchText,
    setSearchText,
    sortOrder,
    setSortOrder,
    hasFarmFilter,
    farmNames,
    farmName,
    setFarmName,
    clearFilters,
  };
}
