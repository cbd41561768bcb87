import { openOutbox, type Outbox } from '@kinbell/client';
import type { Occurrence } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';

/** Opens the queue of occurrence reports. Only the latest report of an occurrence is sent. */
export async function openReportOutbox(core: PairedCore): Promise<Outbox<Occurrence>> {
  const outbox: Outbox<Occurrence> = await openOutbox(core, {
    name: 'occurrences',
    isUnordered: true,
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

/**
 * Returns a function that sends reports from memory, so that a full disk hides no confirmation from
 * family. The outbox repeats them once a write succeeds, which the server ignores.
 */
export function createUnsavedReportSender({
  api,
  connection,
}: PairedCore): (reports: Occurrence[]) => void {
  const sentReports = new WeakSet<Occurrence>();
  let unsavedReports: Occurrence[] = [];

  async function sendReport(report: Occurrence): Promise<void> {
    if (sentReports.has(report)) return;
    await api.occurrences.reportOccurrence(report);
    sentReports.add(report);
  }

  const sendReports = connection.addSyncTask(async () => {
    await Promise.all(unsavedReports.map(sendReport));
  });
  return reports => {
    unsavedReports = reports;
    void sendReports();
  };
}
