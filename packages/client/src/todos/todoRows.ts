import { type CircleDetails, resolveLocalTime } from '@kinbell/domain';

import type { DisplayedTodo } from './todoMutation';

interface DoneSectionHeader {
  id: 'doneSection';
  doneCount: number;
}

export type TodoListRow = DisplayedTodo | DoneSectionHeader;

interface TodoRowOptions {
  today: string;
  timezone: string;
  isDoneExpanded: boolean;
}

/** Keeps `todos` in order, and moves those completed before `today` below a Done header. */
export function buildTodoRows(
  todos: DisplayedTodo[],
  { today, timezone, isDoneExpanded }: TodoRowOptions
): TodoListRow[] {
  const dayStartMs = resolveLocalTime(today, '00:00', timezone);
  const currentTodos: DisplayedTodo[] = [];
  const doneTodos: DisplayedTodo[] = [];
  for (const todo of todos) {
    if (todo.completedAt && Date.parse(todo.completedAt) < dayStartMs) doneTodos.push(todo);
    else currentTodos.push(todo);
  }
  if (doneTodos.length === 0) return currentTodos;
  const header: DoneSectionHeader = { id: 'doneSection', doneCount: doneTodos.length };
  return [...currentTodos, header, ...(isDoneExpanded ? doneTodos : [])];
}

/** Resolves `createdBy` or `completedBy`. Undefined means that the person has left the circle. */
export function findAuthorName(circle: CircleDetails, authorId: string): string | undefined {
  if (authorId === circle.id) return circle.seniorName;
  return circle.members.find(member => member.accountId === authorId)?.displayName;
}
