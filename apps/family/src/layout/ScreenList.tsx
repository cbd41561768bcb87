import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { SyncRefreshControl } from './SyncRefreshControl';

// FlatList measures separators, but not `gap`, when it estimates the offsets of unmounted rows.
function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list with pull to refresh, for a `Screen` whose `isScrollable` is false. */
export function ScreenList<Item extends { id: string }>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
      windowSize={7}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 16, paddingTop: 8 },
  separator: { height: 12 },
  header: { gap: 12, paddingBottom: 12 },
  footer: { gap: 12, paddingTop: 12 },
});
