import {
  type CallClientEvents,
  callEndSchema,
  callReferenceSchema,
  type CallResponse,
  callRingSchema,
  callSignalSchema,
  type CallStatus,
} from '@kinbell/domain';
import type { z } from 'zod';

import type { Principal } from '../auth/principal';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import type { ServerSocket } from '../realtime/socketServer';
import { answerCall, leaveCall, recordHeartbeat, relaySignal, startCall } from './callSignalling';

export function registerCallHandlers(context: ServerContext): void {
  context.io.on('connection', socket => registerSocketHandlers(context, socket));
}

function registerSocketHandlers(context: ServerContext, socket: ServerSocket): void {
  // A socket's events run in order, so that `call:end` cannot overtake its `call:ring`.
  let eventQueue = Promise.resolve();

  function registerHandler<Input>(
    eventName: keyof CallClientEvents,
    schema: z.ZodType<Input>,
    operation: (context: ServerContext, principal: Principal, input: Input) => Promise<CallStatus>
  ): void {
    async function runOperation(payload: unknown): Promise<CallResponse> {
      try {
        const input = parseInput(schema, payload, 'payload');
        const { endReason } = await operation(context, socket.data.principal, input);
        return { endReason };
      } catch (error) {
        if (error instanceof HttpError) {
          return { error: { code: error.code, message: error.message } };
        }
        context.logger.error({ err: error, eventName }, 'Socket event failed');
        return { error: { code: 'internal', message: `${eventName} failed` } };
      }
    }

    socket.on(eventName, (payload: unknown, acknowledge: unknown) => {
      eventQueue = eventQueue.then(async () => {
        const response = await runOperation(payload);
        if (typeof acknowledge === 'function') acknowledge(response);
      });
      context.backgroundTasks.startTask(() => eventQueue);
    });
  }

  registerHandler('call:ring', callRingSchema, startCall);
  registerHandler('call:answer', callReferenceSchema, answerCall);
  registerHandler('call:signal', callSignalSchema, relaySignal);
  registerHandler('call:heartbeat', callReferenceSchema, recordHeartbeat);
  registerHandler('call:end', callEndSchema, leaveCall);
}
