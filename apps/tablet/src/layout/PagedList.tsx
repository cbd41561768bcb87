import { useTheme } from '@kinbell/ui';
import { type ReactElement, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { ScrollButtons } from './ScrollButtons';
import { usePaging } from './usePaging';

/** A virtualized list that gains scroll buttons when it overflows, so that it needs no swipe. */
export function PagedList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const { metrics } = useTheme();
  const listRef = useRef<FlatList<Item>>(null);
  const paging = usePaging(offset => listRef.current?.scrollToOffset({ offset }));
  return (
    <View style={styles.container}>
      <FlatList
        {...listProps}
        {...paging.scrollViewProps}
        ref={listRef}
        contentContainerStyle={[styles.content, { gap: metrics.gap }]}
      />
      <ScrollButtons paging={paging} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1 },
});
