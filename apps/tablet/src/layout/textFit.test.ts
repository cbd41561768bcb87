import { expect, it } from 'vitest';

import { chooseTextVariant, countColumns } from './textFit';

it('counts a Chinese character or punctuation mark as 2 columns', () => {
  expect(countColumns('吃药，10 mg')).toBe(11);
});

it.each([
  [0, 'title'],
  [20, 'title'],
  [21, 'heading'],
  [41, 'label'],
])('sets %i characters in the %s variant', (length, expectedVariant) => {
  expect(chooseTextVariant('a'.repeat(length), { title: 20, heading: 40 })).toBe(expectedVariant);
});
