import { randomUUID } from 'node:crypto';

import type { Api } from '@kinbell/client';

const TODOS = [
  { author: 'owner', text: 'Water the tomatoes', isDone: false },
  { author: 'owner', text: 'Put the bins out', isDone: true },
  { author: 'member', text: 'Find the insurance letter', isDone: false },
  { author: 'device', text: 'Buy milk', isDone: false },
] as const;

export async function seedTodos(
  circleId: string,
  apis: Record<'owner' | 'member' | 'device', Api>
): Promise<void> {
  for (const { author, text, isDone } of TODOS) {
    const { id } = await apis[author].todos.createTodo(circleId, { id: randomUUID(), text });
    if (isDone) await apis.device.todos.updateTodo(circleId, id, { done: true }, randomUUID());
  }
}
