import { expect, it } from 'vitest';

import { EMPTY_REPLICA, mergeItem, mergeList } from './todoReplica';

const createdItem = { id: 'a', version: 1, done: false };
const checkedItem = { id: 'a', version: 2, done: true };

it('ignores an event older than the stored item', () => {
  const replica = [checkedItem, createdItem].reduce(mergeItem, EMPTY_REPLICA);
  expect(replica.itemsById).toEqual({ a: checkedItem });
});

it('ignores a late response for an item that a newer list omits', () => {
  const replica = mergeList(EMPTY_REPLICA, { version: 3, items: [] });
  expect(mergeItem(replica, checkedItem).itemsById).toEqual({});
});

it.each([
  { version: 0, items: [] },
  { version: 1, items: [createdItem] },
])('keeps a change that overtook the response of list version $version', list => {
  const replica = mergeItem(EMPTY_REPLICA, checkedItem);
  expect(mergeList(replica, list).itemsById).toEqual({ a: checkedItem });
});

it('removes an item that a newer list omits', () => {
  const replica = mergeItem(EMPTY_REPLICA, checkedItem);
  expect(mergeList(replica, { version: 3, items: [] }).itemsById).toEqual({});
});
