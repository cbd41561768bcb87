import type { TodoItem, TodoList } from '@kinbell/domain';

/** A client's copy of one circle's list on the server. */
export interface TodoReplica {
  /** The version of the last fetched list. Null before the first fetch. */
  fetchedVersion: number | null;
  /** The fetched items, overlaid with every newer item and tombstone. */
  itemsById: Record<string, TodoItem>;
}

export const EMPTY_REPLICA: TodoReplica = { fetchedVersion: null, itemsById: {} };

/** Lists the items and tombstones that changed after `version`. */
export function listItemsAfter({ itemsById }: TodoReplica, version: number | null): TodoItem[] {
  return Object.values(itemsById).filter(item => item.version > (version ?? 0));
}

export function getLatestVersion({ fetchedVersion, itemsById }: TodoReplica): number {
  return Math.max(fetchedVersion ?? 0, ...Object.values(itemsById).map(item => item.version));
}

/** Applies an event or a response, unless `replica` already reflects it. */
export function mergeItem(replica: TodoReplica, item: TodoItem): TodoReplica {
  const { fetchedVersion, itemsById } = replica;
  const knownVersion = Math.max(fetchedVersion ?? 0, itemsById[item.id]?.version ?? 0);
  if (item.version <= knownVersion) return replica;
  return { fetchedVersion, itemsById: { ...itemsById, [item.id]: item } };
}

/** Replaces `replica` with `list`, except for changes that overtook the list's response. */
export function mergeList(replica: TodoReplica, list: TodoList): TodoReplica {
  const fetchedReplica: TodoReplica = {
    fetchedVersion: list.version,
    itemsById: Object.fromEntries(list.items.map(item => [item.id, item])),
  };
  return listItemsAfter(replica, list.version).reduce(mergeItem, fetchedReplica);
}
