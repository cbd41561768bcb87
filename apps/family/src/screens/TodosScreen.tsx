import {
  buildTodoRows,
  type DisplayedTodo,
  selectHasFetchedTodos,
  selectTodoFetchError,
  selectTodos,
  type TodoListRow,
} from '@kinbell/client';
import { getLocalDate, MINUTE_MS } from '@kinbell/domain';
import { DisclosureButton, EmptyState, useClockValue, useMessages } from '@kinbell/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { SyncRefreshControl } from '../layout/SyncRefreshControl';
import { navigationMessages } from '../locales/navigationMessages';
import { todoMessages } from '../locales/todoMessages';
import { useFamilySelector, useServices } from '../state/hooks';
import { AddTodoForm } from '../todos/AddTodoForm';
import { EditTodoDialog } from '../todos/EditTodoDialog';
import { TodoNotices } from '../todos/TodoNotices';
import { TodoRow } from '../todos/TodoRow';

export function TodosScreen(): ReactElement {
  const { clock } = useServices();
  const { id: circleId, timezone } = useCircle();
  const t = useMessages(todoMessages);
  const tNavigation = useMessages(navigationMessages);
  const todos = useFamilySelector(state => selectTodos(state, circleId));
  const today = useClockValue(clock, MINUTE_MS, nowMs => getLocalDate(nowMs, timezone));
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const [editedTodo, setEditedTodo] = useState<DisplayedTodo | null>(null);
  const listRef = useRef<FlatList<TodoListRow>>(null);
  const isScrollPendingRef = useRef(false);
  const rows = buildTodoRows(todos, { today, timezone, isDoneExpanded });

  function handleTodoAdded(): void {
    setIsDoneExpanded(false);
    isScrollPendingRef.current = true;
  }

  function scrollToAddedTodo(_width: number, contentHeight: number): void {
    if (isScrollPendingRef.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    isScrollPendingRef.current = false;
  }

  function renderRow({ item: row }: { item: TodoListRow }): ReactElement {
    if (!('doneCount' in row)) return <TodoRow {...row} onEdit={setEditedTodo} />;
    const label = t('doneSection', { doneCount: row.doneCount });
    return (
      <DisclosureButton label={label} isExpanded={isDoneExpanded} onChange={setIsDoneExpanded} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={tNavigation('todos')} />}
      offlineMessage={t('offline')}
    >
      <AddTodoForm onAdded={handleTodoAdded} />
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={<EmptyList />}
        contentContainerStyle={[styles.list, rows.length === 0 && styles.emptyList]}
        keyboardShouldPersistTaps="handled"
        refreshControl={<SyncRefreshControl />}
        onContentSizeChange={scrollToAddedTodo}
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
      <TodoNotices />
      {editedTodo && <EditTodoDialog todo={editedTodo} onClose={() => setEditedTodo(null)} />}
    </Screen>
  );
}

function EmptyList(): ReactElement {
  const { todos } = useServices();
  const { id: circleId, seniorName } = useCircle();
  const t = useMessages(todoMessages);
  const hasFetched = useFamilySelector(state => selectHasFetchedTodos(state, circleId));
  const error = useFamilySelector(selectTodoFetchError);
  return (
    <QueryContent
      query={{ currentData: hasFetched ? [] : undefined, error, refetch: todos.refetchTodos }}
    >
      {() => (
        <EmptyState
          icon={ListChecks}
          title={t('emptyTitle')}
          message={t('emptyHint', { name: seniorName })}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: 16, paddingTop: 4 },
  emptyList: { flexGrow: 1 },
});
