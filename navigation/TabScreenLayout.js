import { useDeferredValue } from 'react';
import { TranslatorContext, useTranslator } from '../providers/translator';

/** After a change of language, renders the visible tab first and the others in the background. */
export function TabScreenLayout({ navigation, children }) {
  const translator = useTranslator();
  const deferredTranslator = useDeferredValue(translator);
  return (
    <TranslatorContext value={navigation.isFocused() ? translator : deferredTranslator}>
      {children}
    </TranslatorContext>
  );
}
