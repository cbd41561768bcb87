import type { Locale } from '../i18n/locale';

const PATTERNS: Record<Locale, RegExp> = {
  en: /add (.+) to (?:my|the) .*list/i,
  es: /añade (.+) a (?:mi|la) lista/i,
  zh: /把(.+?)添?加到/,
};

export function extractTodoText(transcript: string, locale: Locale): string | null {
  return PATTERNS[locale].exec(transcript)?.[1] ?? null;
}
