import { findAuthorName } from '@kinbell/client';
import { formatLocalDate, formatTime, getLocalDate, type TodoItem } from '@kinbell/domain';
import { useLocale, useMessages } from '@kinbell/ui';

import { useCircle } from '../circles/CircleContext';
import { todoMessages } from '../locales/todoMessages';
import { useServices } from '../state/hooks';

interface TodoAttribution {
  creationText: string;
  /** Null while the item is open. */
  completionText: string | null;
}

/** Describes who added `todo`, and who completed it and when, in the senior's time zone. */
export function useTodoAttribution(todo: TodoItem): TodoAttribution {
  const { accountId, clock } = useServices();
  const circle = useCircle();
  const locale = useLocale();
  const t = useMessages(todoMessages);
  const { createdBy, completedBy, completedAt } = todo;

  function describeAction(key: 'addedBy' | 'doneBy', authorId: string, time = ''): string {
    if (authorId === accountId) return t(`${key}You`, { time });
    return t(key, { name: findAuthorName(circle, authorId) ?? t('formerMember'), time });
  }

  function formatTimeOrDate(instant: string): string {
    const localDate = getLocalDate(Date.parse(instant), circle.timezone);
    return localDate === getLocalDate(clock.now(), circle.timezone)
      ? formatTime(instant, circle.timezone, locale)
      : formatLocalDate(localDate, locale, { month: 'short', day: 'numeric' });
  }

  return {
    creationText: describeAction('addedBy', createdBy),
    completionText:
      completedBy && completedAt
        ? describeAction('doneBy', completedBy, formatTimeOrDate(completedAt))
        : null,
  };
}
