import type { Locale } from '../i18n/locale';

export type MediaCommand = 'play' | 'pause' | 'next' | 'louder' | 'quieter';

const PHRASES: Record<Locale, Record<MediaCommand, string>> = {
  en: { play: 'play', pause: 'pause', next: 'next', louder: 'louder', quieter: 'quieter' },
  es: {
    play: 'reproducir',
    pause: 'pausa',
    next: 'siguiente',
    louder: 'más alto',
    quieter: 'más bajo',
  },
  zh: { play: '播放', pause: '暂停', next: '下一', louder: '大声', quieter: '小声' },
};

export function classifyMediaCommand(transcript: string, locale: Locale): MediaCommand | null {
  const commands = Object.keys(PHRASES[locale]) as MediaCommand[];
  return (
    commands.find(command => transcript.toLowerCase().startsWith(PHRASES[locale][command])) ?? null
  );
}
