import { expect, it } from 'vitest';

import { findNamedMember } from './findNamedMember';

const MEMBERS = ['Ana López', 'Ana Ruiz', 'José', '小明'].map(displayName => ({ displayName }));

it.each([
  ['call jose', 'José'],
  ['llama a Ana Ruiz', 'Ana Ruiz'],
  ['给小明打电话', '小明'],
  ['给Jose打电话', 'José'],
  ['call Ana', undefined],
  ['call Josephine', undefined],
])('resolves "%s" to %s', (text, expectedName) => {
  expect(findNamedMember(MEMBERS, text)?.displayName).toBe(expectedName);
});
