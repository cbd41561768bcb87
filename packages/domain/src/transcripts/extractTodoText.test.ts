import { expect, it } from 'vitest';

import { extractTodoText } from './extractTodoText';

it.each([
  ['Add milk to my list.', 'en', 'milk'],
  ['please put go to the bank on my to-do list', 'en', 'go to the bank'],
  ['add talk to Ann to the shopping list please', 'en', 'talk to Ann'],
  ['add stamps to my to do list', 'en', 'stamps'],
  ['add to my list: call Dr. Lee', 'en', 'call Dr. Lee'],
  ['remind me to water the roses, thanks', 'en', 'water the roses'],
  ['Añade llamar a José a mi lista de tareas', 'es', 'llamar a José'],
  ['apunta que tengo que comprar azúcar, por favor', 'es', 'comprar azúcar'],
  ['pon en la lista de la compra jabón', 'es', 'jabón'],
  ['请把买牛奶添加到我的清单里', 'zh', '买牛奶'],
  ['購物 清單 加上 醬油', 'zh', '醬油'],
  ['帮我记一下交电费吧', 'zh', '交电费'],
])('extracts the item of "%s"', (transcript, locale, expected) => {
  expect(extractTodoText(transcript, locale)).toBe(expected);
});

it.each([
  ['add something to my list', 'en'],
  ['add to my to do list', 'en'],
  ['good morning', 'en'],
  ['añade algo a la lista', 'es'],
  ['把那个加到清单', 'zh'],
  ['添加到待办清单', 'zh'],
])('returns null for "%s", which names no item', (transcript, locale) => {
  expect(extractTodoText(transcript, locale)).toBeNull();
});
