import { selectIsOffline } from '@kinbell/client';
import { Badge, useMessages } from '@kinbell/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { homeMessages } from '../locales/homeMessages';
import { useTabletSelector } from '../state/hooks';

/** Renders nothing while the tablet is online. */
export function OfflineBadge(): ReactElement | null {
  const t = useMessages(homeMessages);
  const isOffline = useTabletSelector(selectIsOffline);
  return isOffline ? <Badge tone="warning" icon={WifiOff} label={t('offline')} /> : null;
}
