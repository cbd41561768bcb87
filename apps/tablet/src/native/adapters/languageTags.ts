import type { Locale } from '@kinbell/domain';

/** Google's recognizer names Mandarin `cmn`. The `zh` of Hong Kong and Macao is Cantonese. */
const TAG_PATTERNS: Record<Locale, RegExp> = {
  en: /^en(-|$)/,
  es: /^es(-|$)/,
  zh: /^(zh|cmn)(?!.*-(HK|MO)$)(-|$)/,
};

/** In order of preference. */
export const DEFAULT_LANGUAGE_TAGS = {
  en: ['en-US', 'en-GB'],
  es: ['es-US', 'es-ES'],
  zh: ['cmn-Hans-CN', 'zh-CN'],
} as const satisfies Record<Locale, string[]>;

/** Selects a tag for `locale`: that of the device's region, else a default, else any. */
export function selectLanguageTag(
  availableTags: string[],
  locale: Locale,
  deviceTag: string
): string | undefined {
  const candidates = availableTags.filter(tag => TAG_PATTERNS[locale].test(tag));
  const deviceRegion = deviceTag.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  return (
    candidates.find(tag => tag.split('-').at(-1) === deviceRegion) ??
    DEFAULT_LANGUAGE_TAGS[locale].find(tag => candidates.includes(tag)) ??
    candidates[0]
  );
}
