import { expect, it } from 'vitest';

import { containsDosingAdvice } from './containsDosingAdvice';

it.each([
  ['Try 400mg with a snack.', 'en'],
  ['You can take two tablets tonight.', 'en'],
  ['Just skip the missed dose.', 'en'],
  ['Take another one if it still hurts.', 'en'],
  ['It is fine to stop taking it.', 'en'],
  ['Ibuprofen should help with that.', 'en'],
  ['Puede tomar media pastilla.', 'es'],
  ['Deje de tomar el medicamento.', 'es'],
  ['Take two pills.', 'es'],
  ['每次吃兩片就可以。', 'zh'],
  ['您可以先停药。', 'zh'],
])('finds advice in "%s"', (text, locale) => {
  expect(containsDosingAdvice(text, locale)).toBe(true);
});

it.each([
  ['You could take a short walk after lunch.', 'en'],
  ['Please ask your pharmacist about your medicine.', 'en'],
  ['Puede tomar el sol un rato.', 'es'],
  ['Pregunte a su médico por sus pastillas.', 'es'],
  ['早餐可以吃两片面包。', 'zh'],
])('finds no advice in "%s"', (text, locale) => {
  expect(containsDosingAdvice(text, locale)).toBe(false);
});

it('treats a text that is too long to check as advice', () => {
  expect(containsDosingAdvice('What a nice day. '.repeat(200), 'en')).toBe(true);
});
