import type { Locale } from '../i18n/locale';
import { classifyReply } from './classifyReply';

export type Answer = 'yes' | 'no' | 'unknown';

export function classifyAnswer(transcript: string, locale: Locale): Answer {
  const reply = classifyReply(transcript, locale);
  if (reply === 'unknown') return 'unknown';
  return reply === 'confirm' ? 'yes' : 'no';
}
