import { randomUUID } from 'node:crypto';

import { extractTodoText, joinSentences, todoTextSchema } from '@kinbell/domain';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { createTodo } from '../todos/todoMutations';
import { listTodos } from '../todos/todoQueries';
import type { UserTurn } from './conversationTurns';
import { replyMessages } from './replyMessages';

const MAX_SPOKEN_TODO_COUNT = 7;

export async function describeOpenTodos(
  context: ServerContext,
  { circle, language }: UserTurn
): Promise<string> {
  const t = replyMessages.getTranslator(language);
  const list = await listTodos(context, circle.id);
  const texts = list.items.filter(item => !item.done).map(item => item.text);
  if (texts.length === 0) return t('noTodos');
  const items = joinSentences(texts.slice(0, MAX_SPOKEN_TODO_COUNT), language);
  return texts.length > MAX_SPOKEN_TODO_COUNT
    ? t('firstTodos', { total: texts.length, items })
    : t('todos', { count: texts.length, items });
}

/** Adds the item that the turn dictates, and returns the reply that reports the result. */
export async function addSpokenTodo(
  context: ServerContext,
  { circle, language, principal, text }: UserTurn
): Promise<string> {
  const t = replyMessages.getTranslator(language);
  const dictatedText = extractTodoText(text, language);
  if (!dictatedText) return t('todoTextMissing');
  const parsedText = todoTextSchema.safeParse(dictatedText);
  if (!parsedText.success) return t('todoTooLong');

  try {
    await createTodo(context, circle.id, principal, { id: randomUUID(), text: parsedText.data });
    return t('todoAdded', { text: parsedText.data });
  } catch (error) {
    if (error instanceof HttpError && error.code === 'todoLimitReached') return t('todoListFull');
    throw error;
  }
}
