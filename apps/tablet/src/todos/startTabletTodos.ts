import { startTodos, type TodoService } from '@kinbell/client';

import { TAP_GUARD_MS } from '../alerts/useTapGuard';
import type { PairedCore } from '../runtime/core';

export function startTabletTodos(core: PairedCore): Promise<TodoService> {
  return startTodos(core, {
    authorId: core.circleId,
    getCircleIds: () => [core.circleId],
    doubleTapTimeoutMs: TAP_GUARD_MS,
  });
}
