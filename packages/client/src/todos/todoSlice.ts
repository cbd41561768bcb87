import type { RequestErrorCode } from '@kinbell/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyTodoMutation,
  type DisplayedTodo,
  type TodoMutation,
  type TodoReference,
} from './todoMutation';
import { EMPTY_REPLICA, type TodoReplica } from './todoReplica';

/** A deletion that can still be undone. */
export interface PendingTodoDeletion extends TodoReference {
  expiresAtMs: number;
}

/** A change that was rolled back. */
export interface TodoRejection extends TodoReference {
  errorCode: RequestErrorCode;
}

export interface TodoState {
  replicasByCircleId: Record<string, TodoReplica>;
  unsentMutations: TodoMutation[];
  pendingDeletions: PendingTodoDeletion[];
  rejections: TodoRejection[];
  fetchErrorCode?: RequestErrorCode;
}

const initialState: TodoState = {
  replicasByCircleId: {},
  unsentMutations: [],
  pendingDeletions: [],
  rejections: [],
};

function selectReplica(state: TodoState, circleId: string): TodoReplica {
  return state.replicasByCircleId[circleId] ?? EMPTY_REPLICA;
}

const selectDisplayedTodos = createSelector(
  selectReplica,
  (state: TodoState) => state.unsentMutations,
  (state: TodoState) => state.pendingDeletions,
  (_state: TodoState, circleId: string) => circleId,
  (replica, mutations, deletions, circleId) => {
    const items = Object.values(replica.itemsById).sort(
      (first, second) => first.createdVersion - second.createdVersion
    );
    // A Map keeps insertion order, so unsent items follow the server's.
    const todosById = new Map<string, DisplayedTodo>(items.map(item => [item.id, item]));
    for (const mutation of mutations.filter(candidate => candidate.circleId === circleId)) {
      const item = applyTodoMutation(todosById.get(mutation.id), mutation);
      if (item) todosById.set(item.id, { ...item, isUnsent: true });
      else todosById.delete(mutation.id);
    }
    for (const { id } of deletions) todosById.delete(id);
    return [...todosById.values()].filter(todo => !todo.deletedAt);
  }
);

export const todoSlice = createSlice({
  name: 'todos',
  initialState,
  reducers: {
    replicaChanged(state, action: PayloadAction<{ circleId: string; replica: TodoReplica }>) {
      state.replicasByCircleId[action.payload.circleId] = action.payload.replica;
    },
    replicaRemoved(state, { payload: circleId }: PayloadAction<string>) {
      delete state.replicasByCircleId[circleId];
    },
    fetchSettled(state, { payload: errorCode }: PayloadAction<RequestErrorCode | undefined>) {
      state.fetchErrorCode = errorCode;
    },
    outboxChanged(state, action: PayloadAction<TodoMutation[]>) {
      state.unsentMutations = action.payload;
    },
    pendingDeletionsChanged(state, action: PayloadAction<PendingTodoDeletion[]>) {
      state.pendingDeletions = action.payload;
    },
    mutationRejected(state, { payload: rejection }: PayloadAction<TodoRejection>) {
      // A rejected create also fails the item's later mutations; the first names the cause.
      if (!state.rejections.some(({ id }) => id === rejection.id)) state.rejections.push(rejection);
    },
    rejectionDismissed(state, action: PayloadAction<string>) {
      state.rejections = state.rejections.filter(({ id }) => id !== action.payload);
    },
  },
  selectors: {
    selectTodoReplica: selectReplica,
    /** The server's list with the outbox and pending deletions applied, in creation order. */
    selectTodos: selectDisplayedTodos,
    selectOpenTodoCount: createSelector(
      selectDisplayedTodos,
      todos => todos.filter(todo => !todo.done).length
    ),
    selectHasFetchedTodos: (state, circleId: string) =>
      selectReplica(state, circleId).fetchedVersion !== null,
    selectTodoFetchError: state => state.fetchErrorCode,
    selectHasUnsentTodos: state => state.unsentMutations.length + state.pendingDeletions.length > 0,
    selectLatestTodoDeletion: (state, circleId: string) =>
      state.pendingDeletions.filter(deletion => deletion.circleId === circleId).at(-1),
    selectFirstTodoRejection: (state, circleId: string) =>
      state.rejections.find(rejection => rejection.circleId === circleId),
  },
});

export const {
  selectTodoReplica,
  selectTodos,
  selectOpenTodoCount,
  selectHasFetchedTodos,
  selectTodoFetchError,
  selectHasUnsentTodos,
  selectLatestTodoDeletion,
  selectFirstTodoRejection,
} = todoSlice.selectors;
