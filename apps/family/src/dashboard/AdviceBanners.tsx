import { Banner, Button, type Tone, useMessages } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tablet from 'lucide-react-native/icons/tablet';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCircle, useMembership } from '../circles/CircleContext';
import { adviceMessages } from '../locales/adviceMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useUnsyncedReminders } from '../reminders/useUnsyncedReminders';
import { useTabletTime } from '../time/useTabletTime';
import { type Advice, listAdvice } from './tabletAdvice';
import { useIsPhoneConnected } from './useIsPhoneConnected';

const BANNER_STYLES: Record<Advice['kind'], { tone: Tone; icon: LucideIcon }> = {
  unpaired: { tone: 'danger', icon: Tablet },
  offline: { tone: 'warning', icon: Unplug },
  unsynced: { tone: 'warning', icon: CloudOff },
  clock: { tone: 'warning', icon: Clock },
  setup: { tone: 'warning', icon: Wrench },
  noRecipients: { tone: 'warning', icon: BellOff },
};

export function AdviceBanners(): ReactElement[] {
  const navigation = useFamilyNavigation();
  const circle = useCircle();
  const isOwner = useMembership().role === 'owner';
  const unsyncedReminders = useUnsyncedReminders();
  const isPhoneConnected = useIsPhoneConnected();
  const t = useMessages(adviceMessages);
  const advice = listAdvice({ circle, unsyncedReminders, isPhoneConnected }, useTabletTime());

  return advice.map(({ kind, title, message }) => (
    <Banner key={kind} {...BANNER_STYLES[kind]} title={title} message={message}>
      {isOwner && kind === 'unpaired' && (
        <Button
          label={t('enterCode')}
          onPress={() => navigation.navigate('ReplaceTablet')}
          style={styles.button}
        />
      )}
      {isOwner && kind === 'noRecipients' && (
        <Button
          label={t('chooseRecipients')}
          onPress={() => navigation.navigate('Members')}
          style={styles.button}
        />
      )}
    </Banner>
  ));
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 6 },
});
