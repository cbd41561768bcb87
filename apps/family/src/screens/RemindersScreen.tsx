import { MAX_REMINDER_COUNT } from '@kinbell/domain';
import { AppText, Button, EmptyState, errorMessages, useMessages } from '@kinbell/ui';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenList } from '../layout/ScreenList';
import { reminderMessages } from '../locales/reminderMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useListRemindersQuery } from '../reminders/reminderQueries';
import { ReminderRow } from '../reminders/ReminderRow';
import { useTimezoneHint } from '../reminders/useTimezoneHint';
import { useUnsyncedReminders } from '../reminders/useUnsyncedReminders';

export function RemindersScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const circle = useCircle();
  const t = useMessages(reminderMessages);
  const tError = useMessages(errorMessages);
  const timezoneHint = useTimezoneHint();
  const query = useListRemindersQuery(circle.id);
  const reminders = query.currentData?.items ?? [];
  const unsyncedReminders = useUnsyncedReminders();
  const deletions = unsyncedReminders.filter(({ id }) => !reminders.some(item => item.id === id));
  const isFull = reminders.length >= MAX_REMINDER_COUNT;

  const header = (
    <>
      <ScreenHeader title={t('listTitle')} />
      {timezoneHint ? (
        <AppText variant="caption" color="textMuted">
          {timezoneHint}
        </AppText>
      ) : null}
    </>
  );

  const footer = (
    <>
      {isFull && (
        <AppText variant="caption" color="textMuted" isCentered>
          {tError('reminderLimitReached')}
        </AppText>
      )}
      <Button
        icon={Plus}
        label={t('newReminder')}
        isDisabled={isFull}
        onPress={() => navigation.navigate('ReminderEditor', {})}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ScreenList
        data={query.currentData && [...deletions, ...reminders]}
        renderItem={({ item }) => (
          <ReminderRow reminder={item} isUnsynced={unsyncedReminders.includes(item)} />
        )}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon={Bell}
                title={t('emptyTitle')}
                message={t('emptyHint', { name: circle.seniorName })}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
