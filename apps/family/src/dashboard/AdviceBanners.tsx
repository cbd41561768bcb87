import { Banner, type Tone } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tablet from 'lucide-react-native/icons/tablet';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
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
  const circle = useCircle();
  const unsyncedReminders = useUnsyncedReminders();
  const isPhoneConnected = useIsPhoneConnected();
  const tabletTime = useTabletTime();
  return listAdvice({ circle, unsyncedReminders, isPhoneConnected }, tabletTime).map(
    ({ kind, title, message }) => (
      <Banner key={kind} {...BANNER_STYLES[kind]} title={title} message={message} />
    )
  );
}
