import { BelowFold } from '../../../components/layout/BelowFold';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Scene } from '../../../components/ui/Scene';
import { Section } from '../../../components/ui/Section';
import { TopicRow } from '../../../components/ui/TopicRow';
import { GUIDANCE } from '../../../content/guidance';
import { joinDetails } from '../../../i18n/formatters';
import { useTranslator } from '../../../providers/translator';
import { COVER_SCENES } from './guidanceScenes';
import { GuidanceStep } from './GuidanceStep';

export function Guidance({ subtest, buttonLabel, onButtonPress }) {
  const { t, localizeText } = useTranslator();
  const { durationMinutes, why, when, tools, steps } = GUIDANCE[subtest];
  const subtitle = joinDetails(
    t('subtests.guidance'),
    t('subtests.duration', { minutes: durationMinutes }),
  );

  return (
    <Screen title={t(`subtests.names.${subtest}`)} subtitle={subtitle}>
      <ScrollContent footer={<Button label={buttonLabel} onPress={onButtonPress} />}>
        <Scene {...COVER_SCENES[subtest]} />
        <RowGroup>
          <TopicRow
            icon="lightbulb-on-outline"
            title={t('subtests.why')}
            body={localizeText(why)}
          />
          <TopicRow icon="calendar" title={t('subtests.when')} body={localizeText(when)} />
        </RowGroup>
        <Section title={t('subtests.tools')}>
          <ChipRow>
            {tools.map(({ icon, label }) => (
              <Chip key={label.en} icon={icon} label={localizeText(label)} />
            ))}
          </ChipRow>
        </Section>
        <BelowFold>
          <Section title={t('subtests.steps')}>
            {steps.map((step, index) => (
              <GuidanceStep key={step.key} step={step} stepNumber={index + 1} />
            ))}
          </Section>
        </BelowFold>
      </ScrollContent>
    </Screen>
  );
}
