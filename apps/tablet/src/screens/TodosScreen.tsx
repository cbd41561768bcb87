import {
  buildTodoRows,
  selectFirstTodoRejection,
  selectHasFetchedTodos,
  selectTodoFetchError,
  selectTodos,
} from '@kinbell/client';
import { getLocalDate, MINUTE_MS } from '@kinbell/domain';
import {
  Button,
  commonMessages,
  DisclosureButton,
  EmptyState,
  LoadingState,
  useClockValue,
  useMessages,
} from '@kinbell/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';

import { selectCurrentActivity } from '../activity/activitySlice';
import { useTapGuard } from '../alerts/useTapGuard';
import { selectTimezone } from '../device/deviceSlice';
import { PagedList } from '../layout/PagedList';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { TodoNotices } from '../todos/TodoNotices';
import { TodoRow } from '../todos/TodoRow';

export function TodosScreen(): ReactElement {
  const { circleId, clock, dictation } = useServices();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const todos = useTabletSelector(state => selectTodos(state, circleId));
  const timezone = useTabletSelector(selectTimezone);
  const today = useClockValue(clock, MINUTE_MS, nowMs => getLocalDate(nowMs, timezone));
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  // Closing an overlay or a notice uncovers a row, which the second tap of a double tap would check.
  const activity = useTabletSelector(selectCurrentActivity);
  const rejection = useTabletSelector(state => selectFirstTodoRejection(state, circleId));
  const isGuarded = useTapGuard(`${activity}/${rejection?.id}`);

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        action={<Button icon={Mic} label={tCommon('add')} onPress={dictation.startListening} />}
      />
      <PagedList
        data={buildTodoRows(todos, { today, timezone, isDoneExpanded })}
        renderItem={({ item: row }) =>
          'doneCount' in row ? (
            <DisclosureButton
              label={t('doneSection', { doneCount: row.doneCount })}
              isExpanded={isDoneExpanded}
              onChange={setIsDoneExpanded}
            />
          ) : (
            <TodoRow {...row} isDisabled={isGuarded} />
          )
        }
        ListEmptyComponent={<EmptyList />}
      />
      <TodoNotices />
    </Screen>
  );
}

function EmptyList(): ReactElement {
  const { circleId } = useServices();
  const t = useMessages(todoMessages);
  const hasFetched = useTabletSelector(state => selectHasFetchedTodos(state, circleId));
  const fetchError = useTabletSelector(selectTodoFetchError);
  if (hasFetched) {
    return <EmptyState icon={ListChecks} title={t('emptyTitle')} message={t('emptyHint')} />;
  }
  if (!fetchError) return <LoadingState />;
  return <EmptyState icon={CloudOff} title={t('loadFailedTitle')} message={t('loadFailedHint')} />;
}
