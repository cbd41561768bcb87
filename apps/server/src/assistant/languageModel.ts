import OpenAI from 'openai';

import type { ServerConfig } from '../config';

const COMPLETION_TIMEOUT_MS = 10_000;
const MAX_COMPLETION_TOKEN_COUNT = 200;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Resolves to the next assistant message. Rejects on an error response or a timeout. */
  completeChat(messages: ChatMessage[]): Promise<string>;
}

/** Replaces all headers, because the client fills several from `OPENAI_*` variables. */
const fetchWithoutCredentials: typeof fetch = (url, init) =>
  fetch(url, { ...init, headers: { 'Content-Type': 'application/json' } });

/** Connects to the OpenAI-compatible server at `LLM_BASE_URL`. Returns null when it is unset. */
export function createLanguageModel(
  { LLM_BASE_URL, LLM_MODEL = 'default' }: Pick<ServerConfig, 'LLM_BASE_URL' | 'LLM_MODEL'>,
  timeoutMs = COMPLETION_TIMEOUT_MS
): LanguageModel | null {
  if (!LLM_BASE_URL) return null;
  const client = new OpenAI({
    baseURL: LLM_BASE_URL,
    // The constructor requires a key, which is never sent.
    apiKey: 'unused',
    fetch: fetchWithoutCredentials,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async completeChat(messages) {
      const completion = await client.chat.completions.create(
        { model: LLM_MODEL, messages, max_tokens: MAX_COMPLETION_TOKEN_COUNT },
        // The `timeout` option ends at the response headers; a signal also covers the body.
        { signal: AbortSignal.timeout(timeoutMs) }
      );
      return completion.choices[0]?.message.content ?? '';
    },
  };
}
