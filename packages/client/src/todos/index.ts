export { TODO_UNDO_TIMEOUT_MS } from './pendingDeletions';
export type { DisplayedTodo } from './todoMutation';
export * from './todoRows';
export * from './todoService';
export * from './todoSlice';
