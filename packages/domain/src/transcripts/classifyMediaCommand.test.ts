import { expect, it } from 'vitest';

import { LOCALES } from '../i18n/locale';
import { classifyMediaCommand } from './classifyMediaCommand';

it.each([
  ['play', 'Play', 'reproducir', '繼續播放'],
  ['pause', 'stop the music, please', 'pausa', '暫停'],
  ['next', 'next one', 'la siguiente canción', '下一首'],
  ['louder', 'turn it up a bit', 'más alto', '大声一点'],
  ['quieter', "it's too loud", 'baja el volumen', '把音量调低'],
])('returns %s for "%s" and its translations', (expected, ...transcripts) => {
  const commands = LOCALES.map((locale, index) => classifyMediaCommand(transcripts[index], locale));
  expect(commands).toEqual([expected, expected, expected]);
});

it.each([
  ["don't stop the music", 'en'],
  ['next week on the show', 'en'],
  ['una canción para ti', 'es'],
  ['雨一直不停', 'zh'],
])('ignores the command word inside "%s"', (transcript, locale) => {
  expect(classifyMediaCommand(transcript, locale)).toBeNull();
});
