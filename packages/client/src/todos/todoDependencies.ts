import type { StatusMonitor } from '@kinbell/domain';
import type { Store } from '@reduxjs/toolkit';

import type { Api } from '../api/api';
import type { RuntimeScope } from '../runtime/runtimeScope';
import type { Connection } from '../sync/connection';
import type { TodoState } from './todoSlice';

/** The part of either app's core that the to-do list uses. */
export interface TodoDependencies extends RuntimeScope {
  adapters: { foreground: StatusMonitor; generateId(): string };
  api: Api;
  connection: Connection;
  store: Pick<Store<{ todos: TodoState }>, 'dispatch' | 'getState'>;
}
