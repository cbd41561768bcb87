import { expect, it } from 'vitest';

import { classifyAnswer } from './classifyAnswer';

it.each([
  ['Yes, please.', 'en', 'yes'],
  ['okay go ahead', 'en', 'yes'],
  ["please don't", 'en', 'no'],
  ["no thanks, I'm fine", 'en', 'no'],
  ['yes, no', 'en', 'unknown'],
  ['call who', 'en', 'unknown'],
  ['sí, llámela', 'es', 'yes'],
  ['no hace falta', 'es', 'no'],
  ['no sé', 'es', 'unknown'],
  ['好的，麻煩你', 'zh', 'yes'],
  ['不用了', 'zh', 'no'],
  ['要不要', 'zh', 'unknown'],
])('classifies the answer "%s" in %s as %s', (transcript, locale, expected) => {
  expect(classifyAnswer(transcript, locale)).toBe(expected);
});
