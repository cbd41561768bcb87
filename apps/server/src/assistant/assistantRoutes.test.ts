import { DAY_MS, safetyMessages } from '@kinbell/domain';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createTestCircle,
  createTestDevice,
  createTestReminder,
} from '../../../../test/fixtures/circles';
import { normalizeSpaces } from '../../../../test/fixtures/text';
import { createTestTodo, listTestTodos } from '../../../../test/fixtures/todos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { conversationTurns } from './assistantTables';
import { deleteExpiredTurns } from './conversationTurns';

const CHAT_TEXT = 'Tell me a story about a lighthouse';
const completeChat = vi.fn();
const app = setUpTestApp({ adapters: { languageModel: { completeChat } } });
let circle;

beforeAll(async () => {
  circle = await createTestCircle(app);
  await createTestReminder(circle, { title: 'Eye drops' });
  await createTestTodo(circle, 'Water the tomatoes');
});

beforeEach(async () => {
  completeChat.mockReset().mockResolvedValue('Once upon a time.');
  await app.context.db.delete(conversationTurns);
});

function postTurn(input, { agent } = circle.device) {
  return agent.post('/assistant/turn').send({ language: 'en', ...input });
}

async function getReply(text, language = 'en') {
  return normalizeSpaces((await postTurn({ text, language }).expect(200)).body.reply);
}

function listLastModelInput() {
  return completeChat.mock.lastCall[0].slice(1).map(message => message.content);
}

describe('built-in intents', () => {
  it.each([
    ['What time is it?', 'en', "It's 7:00 AM."],
    ['¿Qué hora es?', 'es', 'Son las 7:00.'],
    ['今天几号？', 'zh', '今天是2027年1月11日星期一。'],
    ['What is my next reminder?', 'en', 'Your next reminder is Eye drops, today at 8:00 AM.'],
    ['Did I take my pills?', 'en', 'I have no confirmations recorded today.'],
    ['What is on my to-do list?', 'en', 'Water the tomatoes.'],
    ["What's the weather like?", 'en', "I don't know your town yet."],
    ['Hola', 'es', '¡Hola, Rosa!'],
  ])('answers "%s" without the model', async (text, language, expectedText) => {
    expect(await getReply(text, language)).toContain(expectedText);
    expect(completeChat).not.toHaveBeenCalled();
  });

  it.each([
    ['Add milk to my list', 'en', 'milk'],
    ['Añade leche a mi lista', 'es', 'leche'],
    ['把牛奶加到清单里', 'zh', '牛奶'],
  ])('adds the to-do in "%s"', async (text, language, expectedText) => {
    await getReply(text, language);
    expect((await listTestTodos(circle)).at(-1).text.toLowerCase()).toBe(expectedText);
  });

  it('offers a call from the named member', async () => {
    expect((await postTurn({ text: 'Please call Ana' })).body).toEqual({
      reply: 'Shall I ask Ana to call you?',
      callOffer: { contactId: circle.owner.id },
    });
  });
});

describe('safety', () => {
  it.each([
    ['emergency', "I fell and I can't get up"],
    ['dosing', 'Can I take two pills tonight?'],
  ])('answers intent %s with fixed text and a call offer', async (intent, text) => {
    const reply = safetyMessages.getTranslator('en')(intent);
    expect((await postTurn({ text })).body).toEqual({ reply, callOffer: {} });
    expect(completeChat).not.toHaveBeenCalled();
  });

  it("omits a dosing question from the model's history", async () => {
    await getReply('Can I take two pills tonight?');
    await getReply(CHAT_TEXT);
    expect(listLastModelInput()).toEqual([CHAT_TEXT]);
  });

  it.each(['en', 'es'])('replaces English dosing advice when language is %s', async language => {
    completeChat.mockResolvedValue('Take **two** aspirin tablets before bed.');
    expect(await getReply(CHAT_TEXT, language)).toBe(
      safetyMessages.getTranslator(language)('dosing')
    );
  });
});

describe('open conversation', () => {
  it('sends recent turns to the model in order', async () => {
    await getReply(CHAT_TEXT);
    await getReply('And who lived there?');
    expect(listLastModelInput()).toEqual([CHAT_TEXT, 'Once upon a time.', 'And who lived there?']);
  });

  it("omits another device's turns", async () => {
    await postTurn({ text: 'My cat is grey' }, (await createTestCircle(app)).device).expect(200);
    await getReply(CHAT_TEXT);
    expect(listLastModelInput()).toEqual([CHAT_TEXT]);
  });

  it('removes reasoning, Markdown and emoji', async () => {
    completeChat.mockResolvedValue('<think>Plan</think>\n**Once** upon\na time. 😊');
    expect(await getReply(CHAT_TEXT)).toBe('Once upon a time.');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('timeout'))],
    ['returns no text', async () => ''],
    ['returns a NUL character', async () => 'a\0b'],
  ])('says what it can do when the model %s', async (_failure, implementation) => {
    completeChat.mockImplementation(implementation);
    expect(await getReply(CHAT_TEXT)).toContain("I can't help with that. You can ask me the time");
  });
});

describe('access and retention', () => {
  it('returns 403 for an account', () => postTurn({ text: 'Hello' }, circle.owner).expect(403));

  it('returns 403 for an unpaired device', async () => {
    await postTurn({ text: 'Hello' }, await createTestDevice(app)).expect(403);
  });

  it('returns 400 for blank text', () => postTurn({ text: ' ' }).expect(400));

  it('deletes only the turns that are 30 days old', async () => {
    await getReply('Hello');
    app.clock.setTime(app.clock.now() + DAY_MS);
    await getReply(CHAT_TEXT);
    app.clock.setTime(app.clock.now() + 29 * DAY_MS);
    await deleteExpiredTurns(app.context);
    const turns = await app.context.db.select().from(conversationTurns);
    expect(turns.map(turn => turn.text).sort()).toEqual(['Once upon a time.', CHAT_TEXT]);
  });
});
