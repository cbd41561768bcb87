import type { Locale } from '../i18n/locale';

export type Reply = 'confirm' | 'snooze' | 'decline' | 'unknown';

type PhraseKind = 'completion' | 'affirmation' | 'snooze' | 'decline';

const PHRASES: Record<Locale, Record<PhraseKind, string[]>> = {
  en: {
    completion: ['done', 'i took it'],
    affirmation: ['yes'],
    snooze: ['later'],
    decline: ['no'],
  },
  es: {
    completion: ['listo', 'hecho'],
    affirmation: ['sí'],
    snooze: ['luego', 'más tarde'],
    decline: ['no'],
  },
  zh: {
    completion: ['做好了', '吃了'],
    affirmation: ['是的'],
    snooze: ['稍后', '等一下'],
    decline: ['没有'],
  },
};

function isPhraseKind(transcript: string, locale: Locale, kind: PhraseKind): boolean {
  return PHRASES[locale][kind].includes(
    transcript
      .toLowerCase()
      .replace(/[.!。！]/g, '')
      .trim()
  );
}

/** True when `transcript` states that the task is complete, rather than only agreeing. */
export function isCompletionStatement(transcript: string, locale: Locale): boolean {
  return isPhraseKind(transcript, locale, 'completion');
}

export function classifyReply(transcript: string, locale: Locale): Reply {
  if (isCompletionStatement(transcript, locale)) return 'confirm';
  if (isPhraseKind(transcript, locale, 'affirmation')) return 'confirm';
  if (isPhraseKind(transcript, locale, 'snooze')) return 'snooze';
  return isPhraseKind(transcript, locale, 'decline') ? 'decline' : 'unknown';
}
