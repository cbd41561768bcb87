import type { Locale, Messages, Translate } from '@kinbell/domain';
import { createContext, use, useMemo } from 'react';

export const LocaleContext = createContext<Locale>('en');

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useMessages<Key>(messages: Messages<Key>): Translate<Key> {
  const locale = useLocale();
  return useMemo(() => messages.getTranslator(locale), [messages, locale]);
}
