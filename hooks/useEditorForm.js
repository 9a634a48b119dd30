import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Returns a `form` that `schema` validates on every change, and that asks before unsaved changes
 * are discarded. Call `releaseGuard` once they are saved.
 */
export function useEditorForm(schema, defaultValues) {
  const form = useForm({ resolver: valibotResolver(schema), mode: 'onChange', defaultValues });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  return { form, releaseGuard };
}
