import { Banner, useMessages } from '@kinbell/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useRequest } from '../forms/useRequest';
import { BannerButton } from '../layout/BannerButton';
import { notificationMessages } from '../locales/notificationMessages';
import { useCore, useFamilySelector } from '../state/hooks';
import { selectAreNotificationsBlocked } from './notificationSlice';

/** Renders nothing while the system lets the app show notifications. */
export function NotificationsBlockedBanner(): ReactElement | null {
  const { localNotifications } = useCore().adapters;
  const t = useMessages(notificationMessages);
  const isBlocked = useFamilySelector(selectAreNotificationsBlocked);
  const { runRequest } = useRequest();
  if (!isBlocked) return null;
  return (
    <Banner tone="warning" icon={BellOff} title={t('blockedTitle')} message={t('blockedMessage')}>
      <BannerButton
        tone="warning"
        label={t('openSettings')}
        onPress={() => runRequest(() => localNotifications.openSettings())}
      />
    </Banner>
  );
}
