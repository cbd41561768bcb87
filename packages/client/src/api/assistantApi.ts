import type { AssistantReply, AssistantTurnInput } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

/** Exceeds the server's language model timeout, so that its fallback reply arrives. */
const TURN_TIMEOUT_MS = 15_000;

export interface AssistantApi {
  sendTurn(input: AssistantTurnInput): Promise<AssistantReply>;
}

export function createAssistantApi(http: HttpClient): AssistantApi {
  return {
    sendTurn: input => http.post('/assistant/turn', input, { timeout: TURN_TIMEOUT_MS }),
  };
}
