import { getUnambiguousSpellings } from '../../domain/numberInput';
import { useTranslator } from '../../providers/translator';

/**
 * Returns `getErrorMessage(errorCode, { text, limits, maxLength })`, which translates a validation
 * error and names what is allowed. It returns undefined without an `errorCode`, and for an input
 * that is merely empty: the footer says what is still missing.
 */
export function useErrorMessage() {
  const { t, formatNumber, decimalSeparator } = useTranslator();

  function formatLimits({ min, max, unit = '' }) {
    return `${formatNumber(min)}–${formatNumber(max)} ${unit}`.trim();
  }

  return function getErrorMessage(errorCode, { text, limits, maxLength } = {}) {
    if (!errorCode || errorCode === 'required') return undefined;
    if (errorCode === 'ambiguous') {
      return t('validation.ambiguous', getUnambiguousSpellings(text, decimalSeparator));
    }
    return t(`validation.${errorCode}`, { range: limits && formatLimits(limits), maxLength });
  };
}
