import type { Locale } from '../i18n/locale';
import { LANGUAGES } from './languages';
import { consistsOfPhrases } from './phraseMatcher';
import { MEDIA_COMMANDS, type MediaCommand } from './phraseTables';
import { tokenizeTranscript } from './tokenizeTranscript';

/** The whole transcript must be the command, because the microphone also hears the media. */
export function classifyMediaCommand(transcript: string, locale: Locale): MediaCommand | null {
  const { media, replies } = LANGUAGES[locale];
  const tokens = tokenizeTranscript(transcript, locale);
  return (
    MEDIA_COMMANDS.find(command =>
      consistsOfPhrases(tokens, media[command], [replies.courtesy, replies.filler])
    ) ?? null
  );
}
