import { selectFirstTodoRejection } from '@kinbell/client';
import { Banner, Button, commonMessages, useMessages, useTheme } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBadge } from '../layout/OfflineBadge';
import { useLayout } from '../layout/useLayout';
import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';

/** Reports a rolled-back change or a lost connection. It sits below the list, so no row moves. */
export function TodoNotices(): ReactElement | null {
  const { circleId, todos } = useServices();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const rejection = useTabletSelector(state => selectFirstTodoRejection(state, circleId));
  if (!rejection) return <OfflineBadge label={t('offline')} />;

  const { id, text, errorCode } = rejection;
  const hasOwnMessage = errorCode === 'notFound' || errorCode === 'todoLimitReached';
  return (
    <View style={[!isPortrait && styles.row, { gap: metrics.gap }]}>
      <View style={!isPortrait && styles.banner}>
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
