import type { TodoCreationInput, TodoItem, TodoList, TodoUpdateInput } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface TodoApi {
  listTodos(circleId: string): Promise<TodoList>;
  createTodo(circleId: string, input: TodoCreationInput): Promise<TodoItem>;
  updateTodo(
    circleId: string,
    id: string,
    input: TodoUpdateInput,
    idempotencyKey: string
  ): Promise<TodoItem>;
  /** Resolves to the tombstone. */
  deleteTodo(circleId: string, id: string): Promise<TodoItem>;
}

export function createTodoApi(http: HttpClient): TodoApi {
  return {
    listTodos: circleId => http.get(`/circles/${circleId}/todos`),
    createTodo: (circleId, input) => http.post(`/circles/${circleId}/todos`, input),
    updateTodo: (circleId, id, input, idempotencyKey) =>
      http.patch(`/circles/${circleId}/todos/${id}`, input, {
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    deleteTodo: (circleId, id) => http.delete(`/circles/${circleId}/todos/${id}`),
  };
}
