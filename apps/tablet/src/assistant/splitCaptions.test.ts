import { LOCALES, safetyMessages } from '@kinbell/domain';
import { expect, it } from 'vitest';

import { splitCaptions } from './splitCaptions';

it.each([
  ['en', `${'word '.repeat(16)}2.5 mg.`, ' '],
  ['zh', `${'字'.repeat(40)}。`, ''],
])('splits long text only between sentences in locale %s', (locale, sentence, separator) => {
  expect(splitCaptions(sentence + separator + sentence, locale)).toEqual([sentence, sentence]);
});

it.each(LOCALES)('keeps the emergency advice and its offer in one caption in locale %s', locale => {
  const text = safetyMessages.getTranslator(locale)('emergency');
  expect(splitCaptions(text, locale)).toEqual([text]);
});
