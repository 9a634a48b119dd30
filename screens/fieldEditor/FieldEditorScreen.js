import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';
import { FieldForm } from './FieldForm';
import { useFieldEditorQuery } from './useFieldEditor';

export function FieldEditorScreen({ route }) {
  const { t } = useTranslator();
  const { fieldId } = route.params;
  const query = useFieldEditorQuery(fieldId);
  const title = t(fieldId ? 'fields.edit' : 'fields.newTitle');

  if (!query.data) return <QueryFallback query={query} title={title} />;
  return (
    <Screen title={title}>
      <FieldForm {...query.data} />
    </Screen>
  );
}
