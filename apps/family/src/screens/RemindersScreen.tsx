import { formatList, formatLocalTime } from '@kinbell/domain';
import { Button, EmptyState, useLocale, useMessages } from '@kinbell/ui';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { MenuRow } from '../layout/MenuRow';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { reminderMessages } from '../locales/reminderMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useListRemindersQuery } from '../reminders/reminderQueries';

export function RemindersScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const circle = useCircle();
  const locale = useLocale();
  const t = useMessages(reminderMessages);
  const query = useListRemindersQuery(circle.id);

  return (
    <Screen
      hasPullToRefresh
      header={<ScreenHeader title={t('listTitle')} />}
      footer={
        <Button
          icon={Plus}
          label={t('newReminder')}
          onPress={() => navigation.navigate('ReminderEditor', {})}
        />
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Bell}
              title={t('emptyTitle')}
              message={t('emptyHint', { name: circle.seniorName })}
            />
          ) : (
            items.map(reminder => (
              <MenuRow
                key={reminder.id}
                icon={Bell}
                title={reminder.title}
                description={formatList(
                  reminder.times.map(time => formatLocalTime(time, locale)),
                  locale
                )}
                onPress={() => navigation.navigate('ReminderEditor', { reminder })}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
