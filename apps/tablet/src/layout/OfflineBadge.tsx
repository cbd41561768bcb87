import { selectIsOffline } from '@kinbell/client';
import { Badge, useMessages } from '@kinbell/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { homeMessages } from '../locales/homeMessages';
import { useTabletSelector } from '../state/hooks';

interface OfflineBadgeProps {
  /** Replaces the default text, which is about reminders. */
  label?: string;
}

/** Renders nothing while the tablet is online. */
export function OfflineBadge({ label }: OfflineBadgeProps): ReactElement | null {
  const t = useMessages(homeMessages);
  const isOffline = useTabletSelector(selectIsOffline);
  if (!isOffline) return null;
  return <Badge tone="warning" icon={WifiOff} label={label ?? t('offline')} />;
}
