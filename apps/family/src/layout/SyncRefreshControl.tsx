import { useTheme } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useServices } from '../state/hooks';

/** Pull to refresh. On Android the scroll view passes itself in as `children`. */
export function SyncRefreshControl(viewProps: ViewProps): ReactElement {
  const { connection } = useServices();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await connection.runSyncTasks();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
