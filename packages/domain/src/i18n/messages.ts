import 'intl-pluralrules';
import { createInstance } from 'i18next';

import type { Locale } from './locale';

type SingularKey = `${string}_one`;
type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

export interface Messages<Key> {
  getTranslator(locale: Locale): Translate<Key>;
}

export type MessageKey<Source> = Source extends Messages<infer Key> ? Key : never;

/** `en` defines the keys. Chinese has no singular form, so it omits the `_one` keys. */
interface Translations<Key extends string> {
  en: Record<Key, string>;
  es: Record<NoInfer<Key>, string>;
  zh: Record<NoInfer<Exclude<Key, SingularKey>>, string>;
}

/** Declares a feature's text in i18next syntax. A missing translation fails the type check. */
export function defineMessages<Key extends string>({
  en,
  es,
  zh,
}: Translations<Key>): Messages<WithoutPluralSuffix<Key>> {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
    lng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    getTranslator: locale => (key, values) =>
      i18n.t(key as string, { lng: locale, count: values?.count as number, replace: values }),
  };
}
