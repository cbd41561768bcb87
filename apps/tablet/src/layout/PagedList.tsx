import { Card, useMessages, useTheme } from '@kinbell/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { homeMessages } from '../locales/homeMessages';

const PAGE_FRACTION = 0.75;
const SCROLL_BUTTONS = [
  { labelKey: 'scrollUp', Icon: ChevronUp, direction: -1 },
  { labelKey: 'scrollDown', Icon: ChevronDown, direction: 1 },
] as const;

/** A virtualized list that gains scroll buttons when it overflows, so that it needs no swipe. */
export function PagedList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const { colors, metrics } = useTheme();
  const t = useMessages(homeMessages);
  const listRef = useRef<FlatList<Item>>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  function scrollPage(direction: number): void {
    const offset = offsetRef.current + direction * viewportHeight * PAGE_FRACTION;
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset) });
  }

  return (
    <View style={[styles.container, { gap: metrics.gap }]}>
      <FlatList
        {...listProps}
        ref={listRef}
        contentContainerStyle={[styles.content, { gap: metrics.gap }]}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      />
      {contentHeight > viewportHeight + 1 && (
        <View style={{ gap: metrics.gap, width: metrics.touchTarget }}>
          {SCROLL_BUTTONS.map(({ labelKey, Icon, direction }) => (
            <Card
              key={labelKey}
              aria-label={t(labelKey)}
              onPress={() => scrollPage(direction)}
              style={styles.button}
            >
              <Icon color={colors.primary} size={56} />
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1 },
  button: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: 0 },
});
