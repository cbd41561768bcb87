import type { Reminder } from '@kinbell/domain';
import { AppText, Badge, Card, useLocale, useMessages, useTheme } from '@kinbell/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reminderMessages } from '../locales/reminderMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { formatDays, formatTimes } from './formatSchedule';

interface ReminderRowProps {
  reminder: Reminder;
  isUnsynced: boolean;
}

export function ReminderRow({ reminder, isUnsynced }: ReminderRowProps): ReactElement {
  const navigation = useFamilyNavigation();
  const { colors, metrics } = useTheme();
  const locale = useLocale();
  const t = useMessages(reminderMessages);
  const { title, times, days, requireVideo, active } = reminder;
  const isDeleted = reminder.deletedAt !== null;
  const openEditor = (): void => navigation.navigate('ReminderEditor', { reminder });

  return (
    <Card onPress={isDeleted ? undefined : openEditor} style={styles.row}>
      <View style={styles.details}>
        <AppText variant="label" color={active ? 'text' : 'textMuted'}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDays(days, locale)} · {formatTimes(times, locale)}
        </AppText>
        {active && requireVideo && <Badge tone="primary" icon={Video} label={t('asksForVideo')} />}
        {!active && !isDeleted && <Badge tone="warning" icon={Pause} label={t('paused')} />}
        {isDeleted && <Badge tone="danger" icon={Trash} label={t('deleted')} />}
        {isUnsynced && <Badge tone="warning" icon={CloudOff} label={t('unsynced')} />}
        {isUnsynced && !active && (
          <AppText variant="caption" color="textMuted">
            {t('mayStillRing')}
          </AppText>
        )}
      </View>
      {!isDeleted && <ChevronRight color={colors.textMuted} size={metrics.iconSize} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: 12 },
  details: { flex: 1, gap: 4 },
});
