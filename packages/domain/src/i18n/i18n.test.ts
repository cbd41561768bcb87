import { describe, expect, it } from 'vitest';

import { formatCountdown, joinSentences } from './format';
import { resolveLocale } from './locale';
import { defineMessages } from './messages';

const messages = defineMessages({
  en: { due: '{{title}} at {{time}}', item_one: '1 item', item_other: '{{count}} items' },
  es: { due: '{{title}}, {{time}}', item_one: '1 tarea', item_other: '{{count}} tareas' },
  zh: { due: '{{time}} {{title}}', item_other: '{{count}} 项' },
});

describe('defineMessages', () => {
  it.each([
    ['en', 1, '1 item'],
    ['es', 2, '2 tareas'],
    ['zh', 1, '1 项'],
  ])('selects the %s plural form for count %i', (locale, count, expected) => {
    expect(messages.getTranslator(locale)('item', { count })).toBe(expected);
  });

  it.each(['<b>A & B</b>', '{{time}}', '$t(item)', '$& $1'])('inserts %s as text', title => {
    expect(messages.getTranslator('en')('due', { title, time: '8:00' })).toBe(`${title} at 8:00`);
  });
});

describe('resolveLocale', () => {
  it.each([
    ['es', 'zh-Hans-CN', 'es'],
    ['device', 'zh-Hant-TW', 'zh'],
    ['device', 'es-MX', 'es'],
    ['device', 'fr-FR', 'en'],
  ])('resolves setting %s and system language %s to %s', (setting, languageTag, expected) => {
    expect(resolveLocale(setting, languageTag)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [1, '00:00:01'],
    [120_000, '00:02:00'],
    [90_061_000, '25:01:01'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('joinSentences', () => {
  it('adds a full stop only where end punctuation is absent', () => {
    expect(joinSentences(['Pill', null, 'With water!'], 'en')).toBe('Pill. With water!');
  });
});
