import dayjs from 'dayjs';
import 'dayjs/locale/sv';

const SMALLEST_RATE_MM_PER_H = 0.1;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins an earlier and a later text with an arrow, or returns one of them if they are equal. */
export function joinTransition(texts) {
  return [...new Set(texts)].join(' → ');
}

export function formatTotalScore({ totalScore, maxScore }) {
  return `${totalScore}/${maxScore}`;
}

/** Formats seconds as 12:48, or as 1:02:03 from one hour. */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatters(language, t) {
  const decimalSeparator = language === 'sv' ? ',' : '.';

  const formatFixed = (value, digitCount) =>
    value.toFixed(digitCount).replace('.', decimalSeparator);

  /** Drops trailing zeros, and does not group digits: 1,250 would be read in two ways. */
  const formatNumber = (value, maxDigitCount = 3) =>
    String(Number(value.toFixed(maxDigitCount))).replace('.', decimalSeparator);

  const formatDepth = (depthCm) => `${formatNumber(depthCm)} cm`;
  const formatArea = (areaHa) => `${formatNumber(areaHa)} ha`;

  return {
    decimalSeparator,
    formatFixed,
    formatNumber,
    formatDepth,
    formatArea,
    formatDate: (date) => dayjs(date).locale(language).format('D MMM YYYY'),
    formatMonth: (date) => dayjs(date).locale(language).format('MMM YYYY'),
    formatLevelDepth: (depthCm) => (depthCm === 0 ? t('results.surface') : formatDepth(depthCm)),

    formatFieldDetails: ({ areaHa, crop, soilType }) =>
      joinDetails(
        areaHa && formatArea(areaHa),
        crop,
        soilType && t(`fields.soilTypes.${soilType}`),
      ),

    /** A topsoil score gets the word of the nearest whole score. */
    formatScoreWord: (score) => t(`results.layerScores.${Math.round(score)}`),

    formatVerdict({ verdict, unknownCount }) {
      const word = t(verdict ? `results.verdicts.${verdict}` : 'results.noVerdict');
      return unknownCount > 0
        ? `${word} (${t('results.unknownCount', { count: unknownCount })})`
        : word;
    },

    formatActionCounts(actionItems) {
      const doneCount = actionItems.filter((item) => item.done).length;
      return joinDetails(
        t('actions.openCount', { count: actionItems.length - doneCount }),
        t('actions.doneCount', { count: doneCount }),
      );
    },

    /** Formats an infiltration rate without its unit. */
    formatRate(rateMmPerH) {
      if (rateMmPerH >= SMALLEST_RATE_MM_PER_H) return formatFixed(rateMmPerH, 1);
      return `<${formatFixed(SMALLEST_RATE_MM_PER_H, 1)}`;
    },

    formatLayerRange({ topCm, bottomCm }) {
      if (bottomCm === null) return `${formatNumber(topCm)}+ cm`;
      return `${formatNumber(topCm)}–${formatDepth(bottomCm)}`;
    },

    /** A winter spans the new year, so it shows both years: Winter 2026/27. */
    formatTargetSeason(targetSeason) {
      const [year, season] = targetSeason.split('-');
      const years = season === 'winter' ? `${year}/${String(Number(year) + 1).slice(-2)}` : year;
      return `${t(`common.seasons.${season}`)} ${years}`;
    },
  };
}
