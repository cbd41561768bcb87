import { z } from 'zod';

export const LOCALES = ['en', 'es', 'zh'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const localeSettingSchema = z.enum(['device', ...LOCALES]);
export type LocaleSetting = z.infer<typeof localeSettingSchema>;

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español', zh: '中文' };

/** Resolves to `setting`, else to the language of `systemLanguageTag` if supported, else `en`. */
export function resolveLocale(setting: LocaleSetting, systemLanguageTag: string): Locale {
  if (setting !== 'device') return setting;
  const [language] = systemLanguageTag.toLowerCase().split('-');
  return LOCALES.find(locale => locale === language) ?? 'en';
}
