import { openOutbox, type Outbox } from '@kinbell/client';
import type { Occurrence } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';

/** Opens the queue of occurrence reports. Only the latest report of an occurrence is sent. */
export async function openReportOutbox(core: PairedCore): Promise<Outbox<Occurrence>> {
  const outbox: Outbox<Occurrence> = await openOutbox(core, {
    name: 'occurrences',
    async sendMutation(report) {
      const isSuperseded = outbox
        .listMutations()
        .some(({ id, revision }) => id === report.id && revision > report.revision);
      if (!isSuperseded) await core.api.occurrences.reportOccurrence(report);
    },
    onRejected: ({ id }, error) => core.logError(`Report of occurrence ${id} was rejected`, error),
  });
  core.connection.addSyncTask(outbox.flush);
  return outbox;
}
