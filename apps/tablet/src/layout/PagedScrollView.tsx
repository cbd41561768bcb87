import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScrollButtons } from './ScrollButtons';
import { usePaging } from './usePaging';

interface PagedScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes the height of `children`. When they overflow, it scrolls and gains scroll buttons. */
export function PagedScrollView({
  style,
  contentStyle,
  children,
}: PagedScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const paging = usePaging(offset => scrollViewRef.current?.scrollTo({ y: offset }));
  return (
    <View style={[styles.container, style]}>
      <ScrollView
        {...paging.scrollViewProps}
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      <ScrollButtons paging={paging} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  scrollView: { flex: 1 },
});
