import { selectIsOffline } from '@kinbell/client';
import { Banner, useMessages, useTheme } from '@kinbell/ui';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { navigationMessages } from '../locales/navigationMessages';
import { useFamilySelector } from '../state/hooks';
import { SyncRefreshControl } from './SyncRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  hasPullToRefresh?: boolean;
  offlineMessage?: string;
}

export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  hasPullToRefresh,
  offlineMessage,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const t = useMessages(navigationMessages);
  const isOffline = useFamilySelector(selectIsOffline);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <SafeAreaView
      edges={hasTabBar ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          {header}
          {isOffline && (
            <Banner tone="warning" icon={WifiOff} message={offlineMessage ?? t('offline')} />
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={hasPullToRefresh ? <SyncRefreshControl /> : undefined}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 4, paddingBottom: 4, paddingHorizontal: 16, paddingTop: 8 },
  content: { flexGrow: 1, gap: 12, padding: 16, paddingTop: 8 },
  footer: { gap: 8, padding: 16, paddingTop: 8 },
});
