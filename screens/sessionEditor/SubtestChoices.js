import { useController } from 'react-hook-form';
import { useErrorMessage } from '../../components/forms/useErrorMessage';
import { SUBTEST_ICONS } from '../../components/subtestIcons';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { ErrorText } from '../../components/ui/ErrorText';
import { IconTile } from '../../components/ui/IconTile';
import { RowGroup } from '../../components/ui/RowGroup';
import { GUIDANCE } from '../../content/guidance';
import { toggleItem } from '../../domain/collections';
import { sortSubtests, SUBTESTS } from '../../domain/subtests';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export function SubtestChoices({ control }) {
  const { t } = useTranslator();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name: 'selectedSubtests' });

  return (
    <>
      <RowGroup>
        {SUBTESTS.map((subtest) => (
          <CheckboxRow
            key={subtest}
            leading={<IconTile icon={SUBTEST_ICONS[subtest]} />}
            title={t(`subtests.names.${subtest}`)}
            description={joinDetails(
              t(`subtests.summaries.${subtest}`),
              t('subtests.duration', { minutes: GUIDANCE[subtest].durationMinutes }),
            )}
            isChecked={field.value.includes(subtest)}
            onPress={() => field.onChange(sortSubtests(toggleItem(field.value, subtest)))}
          />
        ))}
      </RowGroup>
      <ErrorText message={getErrorMessage(fieldState.error?.message)} />
    </>
  );
}
