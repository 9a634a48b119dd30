import { useMemo, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { Notice } from '../../components/ui/Notice';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Section } from '../../components/ui/Section';
import { useSheet } from '../../components/ui/useSheet';
import { hasAnyResult } from '../../domain/subtests';
import { buildSiteTrends } from '../../domain/trends';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { TrendCard } from './TrendCard';

/** One chart at a time, with the choice of site and of what it shows. */
export function Trends({ sessions, actionItems }) {
  const { t, formatLevelDepth } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  const [siteId, setSiteId] = useState(null);
  const [seriesId, setSeriesId] = useState(null);
  const sites = useMemo(() => buildSiteTrends(sessions), [sessions]);

  if (!sessions.some(hasAnyResult)) return null;
  if (sites.length === 0) return <Notice icon="chart-line" message={t('trends.needsTwoTests')} />;

  const site = sites.find(({ id }) => id === siteId) ?? sites[0];
  const series = site.series.find(({ id }) => id === seriesId) ?? site.series[0];

  const getSiteLabel = (option) =>
    option.name ?? t('trends.unnamedSite', { number: sites.indexOf(option) + 1 });
  const getSeriesLabel = ({ metric, depthCm }) =>
    joinDetails(t(`results.${metric}`), metric === 'infiltration' && formatLevelDepth(depthCm));
  const siteOptions = sites.map((option) => ({
    label: getSiteLabel(option),
    isSelected: option === site,
    onPress: () => setSiteId(option.id),
  }));
  const siteButton = (
    <Button
      variant="text"
      icon="map-marker-outline"
      trailingIcon="chevron-down"
      label={getSiteLabel(site)}
      aria-label={`${t('trends.site')}: ${getSiteLabel(site)}`}
      onPress={openSheet}
    />
  );

  return (
    <Section
      title={t('trends.title')}
      action={(sites.length > 1 || site.name !== null) && siteButton}
    >
      <TrendCard title={getSeriesLabel(series)} series={series} actionItems={actionItems} />
      {site.series.length > 1 && (
        <ChoiceChips
          isScrollable
          label={t('trends.series')}
          options={site.series.map((option) => ({
            value: option.id,
            label: getSeriesLabel(option),
          }))}
          value={series.id}
          onChange={setSeriesId}
        />
      )}
      <OptionSheet title={t('trends.site')} options={siteOptions} {...sheetProps} />
    </Section>
  );
}
