import type { Locale } from '../i18n/locale';

const PATTERNS: Record<Locale, RegExp> = {
  en: /dose|\d ?mg|take \w+ (pills|tablets)/i,
  es: /dosis|\d ?mg|tome \w+ pastillas/i,
  zh: /剂量|毫克|吃.片/,
};

export function containsDosingAdvice(text: string, locale: Locale): boolean {
  return PATTERNS[locale].test(text);
}
