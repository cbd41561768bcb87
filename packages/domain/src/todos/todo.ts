import { z } from 'zod';

import type { ItemList } from '../api/errors';
import { createTextSchema, idSchema, instantSchema } from '../api/fields';

export const MAX_TODO_TEXT_LENGTH = 120;
export const MAX_OPEN_TODO_COUNT = 1000;

export interface TodoItem {
  id: string;
  circleId: string;
  text: string;
  done: boolean;
  /** An account id, or `circleId` for the senior, who has no account and may change tablets. */
  createdBy: string;
  createdAt: string;
  /** Identifies a person as `createdBy` does. Null while the item is open. */
  completedBy: string | null;
  completedAt: string | null;
  updatedAt: string;
  /** Set on a tombstone, which events and responses carry and lists omit. */
  deletedAt: string | null;
  /** The list version at creation, which orders the items. */
  createdVersion: number;
  /** The list version at the latest change. */
  version: number;
}

export interface TodoList extends ItemList<TodoItem> {
  /** Counts the circle's to-do changes. `items` reflects every change up to this one. */
  version: number;
}

/** One line of text: pasted line breaks and tabs become spaces. */
export const todoTextSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' '))
  .pipe(createTextSchema(1, MAX_TODO_TEXT_LENGTH));

export const todoCreationSchema = z.object({ id: idSchema, text: todoTextSchema });
export type TodoCreationInput = z.input<typeof todoCreationSchema>;

export const todoUpdateSchema = z
  .object({
    text: todoTextSchema.optional(),
    done: z.boolean().optional(),
    /** With `done: true`, when the item was checked. Defaults to the time of the request. */
    completedAt: instantSchema.optional(),
  })
  .refine(
    ({ text, done }) => text !== undefined || done !== undefined,
    'must contain text or done'
  );
export type TodoUpdateInput = z.input<typeof todoUpdateSchema>;

export interface TodoEvents {
  'todo:changed': (item: TodoItem) => void;
}
