import { afterEach, expect, it, vi } from 'vitest';

import { startHttpStub } from '../../../../test/support/startHttpStub';
import { createLanguageModel } from './languageModel';

const MESSAGES = [{ role: 'user', content: 'Tell me a story' }];
const COMPLETION = { choices: [{ message: { role: 'assistant', content: 'Once upon a time.' } }] };

afterEach(() => vi.unstubAllEnvs());

it('posts the messages and LLM_MODEL to LLM_BASE_URL', async () => {
  const { url, requests } = await startHttpStub(response => response.json(COMPLETION));
  const model = createLanguageModel({ LLM_BASE_URL: `${url}/v1`, LLM_MODEL: 'small' });
  expect(await model.completeChat(MESSAGES)).toBe('Once upon a time.');
  expect(requests[0].path).toBe('/v1/chat/completions');
  expect(requests[0].body).toMatchObject({ model: 'small', messages: MESSAGES });
});

it('creates no client from OPENAI_BASE_URL', async () => {
  vi.stubEnv('OPENAI_BASE_URL', (await startHttpStub(response => response.end())).url);
  expect(createLanguageModel({})).toBeNull();
});

it('sends no value of an OPENAI_* variable', async () => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
    vi.stubEnv(`OPENAI_${name}`, 'sentinel');
  }
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Custom: sentinel');
  const { url, requests } = await startHttpStub(response => response.json(COMPLETION));
  await createLanguageModel({ LLM_BASE_URL: url }).completeChat(MESSAGES);
  expect(JSON.stringify(requests[0].headers)).not.toContain('sentinel');
});

it('rejects an error response without retrying', async () => {
  const { url, requests } = await startHttpStub(response => response.sendStatus(503));
  await expect(createLanguageModel({ LLM_BASE_URL: url }).completeChat(MESSAGES)).rejects.toThrow(
    '503'
  );
  expect(requests).toHaveLength(1);
});

it.each([
  ['headers', () => undefined],
  ['body', response => response.type('json').write('{')],
])('rejects after timeoutMs when the response %s never arrives', async (_part, handleRequest) => {
  const { url } = await startHttpStub(handleRequest);
  const model = createLanguageModel({ LLM_BASE_URL: url }, 100);
  await expect(model.completeChat(MESSAGES)).rejects.toThrow(/abort/i);
});
