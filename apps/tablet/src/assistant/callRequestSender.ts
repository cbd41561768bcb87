import { openOutbox } from '@kinbell/client';
import { type CallRequestInput, toInstant } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';

/** `sent` means that the server acknowledged the request. A `queued` request is retried. */
export type CallRequestStatus = 'sent' | 'queued' | 'failed';

export interface CallRequestSender {
  /** Resolves after the first attempt; never rejects. Requests with the same `id` notify once. */
  sendCallRequest(input: CallRequestInput): Promise<CallRequestStatus>;
}

export async function openCallRequestSender(core: PairedCore): Promise<CallRequestSender> {
  const { adapters, api, circleId, clock, connection, logError } = core;
  const finalStatuses = new WeakMap<CallRequestInput, CallRequestStatus>();

  async function postRequest(request: CallRequestInput): Promise<void> {
    await api.callRequests.requestCall(circleId, request);
    finalStatuses.set(request, 'sent');
  }

  function handleFailure(request: CallRequestInput, error: unknown): void {
    logError(`Call request ${request.id} failed`, error);
    finalStatuses.set(request, 'failed');
  }

  const outbox = await openOutbox(core, {
    name: 'callRequests',
    isUnordered: true,
    sendMutation: postRequest,
    onRejected: handleFailure,
  });
  connection.addSyncTask(outbox.flush);

  return {
    async sendCallRequest({ id = adapters.generateId(), ...input }) {
      const request = { ...input, id, requestedAt: toInstant(clock.now()) };
      try {
        await outbox.enqueue([request]);
        await outbox.flush();
      } catch (storageError) {
        // A full disk must not stop a call for help.
        logError(`Storing call request ${id} failed`, storageError);
        await postRequest(request).catch(error => handleFailure(request, error));
      }
      return finalStatuses.get(request) ?? 'queued';
    },
  };
}
