import { joinDetails } from '../i18n/formatters';

/** Returns the field's area, crop and soil type on one line. */
export function describeField({ areaHa, crop, soilType }, { t, formatArea }) {
  const soil = soilType && t(`fields.soilTypes.${soilType}`);
  return joinDetails(areaHa && formatArea(areaHa), crop, soil);
}
