import { Banner, type Tone, useMessages } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tablet from 'lucide-react-native/icons/tablet';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { useCircle, useMembership } from '../circles/CircleContext';
import { BannerButton } from '../layout/BannerButton';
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

/** The conditions that the owner resolves in this app. */
const OWNER_ACTIONS = [
  {
    kind: 'unpaired',
    messageKey: 'unpairedOwnerAdvice',
    labelKey: 'enterCode',
    route: 'ReplaceTablet',
  },
  {
    kind: 'noRecipients',
    messageKey: 'noRecipientsOwnerAdvice',
    labelKey: 'chooseRecipients',
    route: 'Members',
  },
] as const;

export function AdviceBanners(): ReactElement[] {
  const navigation = useFamilyNavigation();
  const circle = useCircle();
  const isOwner = useMembership().role === 'owner';
  const unsyncedReminders = useUnsyncedReminders();
  const isPhoneConnected = useIsPhoneConnected();
  const t = useMessages(adviceMessages);
  const advice = listAdvice({ circle, unsyncedReminders, isPhoneConnected }, useTabletTime());

  return advice.map(({ kind, title, message }) => {
    const { tone, icon } = BANNER_STYLES[kind];
    const action = isOwner && OWNER_ACTIONS.find(candidate => candidate.kind === kind);
    return (
      <Banner
        key={kind}
        tone={tone}
        icon={icon}
        title={title}
        message={action ? t(action.messageKey) : message}
      >
        {action && (
          <BannerButton
            tone={tone}
            label={t(action.labelKey)}
            onPress={() => navigation.navigate(action.route)}
          />
        )}
      </Banner>
    );
  });
}
