import type { Routine, RoutineKind } from '@kinbell/domain';
import { useLocale, useMessages } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { MenuRow } from '../layout/MenuRow';
import { reminderMessages } from '../locales/reminderMessages';
import { routineMessages } from '../locales/routineMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { formatDays, formatTimes } from '../reminders/formatSchedule';

const KIND_ICONS: Record<RoutineKind, LucideIcon> = {
  briefing: Sun,
  checkin: Heart,
  callReminder: Phone,
  custom: MessageCircle,
};

interface RoutineRowProps {
  routine: Routine;
}

export function RoutineRow({ routine }: RoutineRowProps): ReactElement {
  const navigation = useFamilyNavigation();
  const locale = useLocale();
  const t = useMessages(routineMessages);
  const tReminder = useMessages(reminderMessages);
  const { kind, time, days, prompt, contactId, active } = routine;
  const contact = useCircle().members.find(member => member.accountId === contactId);
  const schedule = `${formatDays(days, locale)} · ${formatTimes([time], locale)}`;
  return (
    <MenuRow
      icon={active ? KIND_ICONS[kind] : Pause}
      title={contact ? t('callContact', { name: contact.displayName }) : (prompt ?? t(kind))}
      description={active ? schedule : `${tReminder('paused')} · ${schedule}`}
      onPress={() => navigation.navigate('RoutineEditor', { routine })}
    />
  );
}
