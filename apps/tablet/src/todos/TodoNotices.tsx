import { selectFirstTodoRejection, selectIsOffline } from '@kinbell/client';
import { Badge, Banner, Button, commonMessages, useMessages, useTheme } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';

/** Reports a rolled-back change or a lost connection. It sits below the list, so no row moves. */
export function TodoNotices(): ReactElement | null {
  const { circleId, todos } = useServices();
  const { metrics } = useTheme();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const isOffline = useTabletSelector(selectIsOffline);
  const rejection = useTabletSelector(state => selectFirstTodoRejection(state, circleId));
  if (!rejection) {
    return isOffline ? <Badge tone="warning" icon={WifiOff} label={t('offline')} /> : null;
  }

  const { id, text, errorCode } = rejection;
  const hasOwnMessage = errorCode === 'notFound' || errorCode === 'todoLimitReached';
  return (
    <View style={[styles.row, { gap: metrics.gap }]}>
      <View style={styles.banner}>
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('rejected', { text })}
          message={t(hasOwnMessage ? errorCode : 'saveFailed')}
        />
      </View>
      <Button
        variant="outlined"
        label={tCommon('close')}
        onPress={() => todos.dismissRejection(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  banner: { flex: 1 },
});
