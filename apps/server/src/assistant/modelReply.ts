import {
  type AssistantReply,
  containsDosingAdvice,
  formatLocalDate,
  formatTime,
  getLocalDate,
  type Locale,
  LOCALES,
  safetyMessages,
  turnTextSchema,
} from '@kinbell/domain';

import type { ServerContext } from '../context';
import { listChatHistory, type UserTurn } from './conversationTurns';

const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Spanish, using "usted"',
  zh: 'Simplified Chinese, using "您"',
};

function buildSystemPrompt({ circle, language, routinePrompt }: UserTurn, nowMs: number): string {
  const date = formatLocalDate(getLocalDate(nowMs, circle.timezone), 'en', { dateStyle: 'full' });
  const instructions = [
    `You are Kinbell, a voice companion on the tablet of an older adult named ${JSON.stringify(circle.seniorName)}.`,
    `It is ${date}, ${formatTime(nowMs, circle.timezone, 'en')}.`,
    `Reply in ${LANGUAGE_NAMES[language]}.`,
    'Your reply is spoken aloud: use one to three short, warm sentences, with no lists, markup or emoji.',
    'Never give advice about medicines or doses, and never say whether a medicine was taken.',
    'You cannot call, send messages, set reminders or look up news or weather. Never claim that you did or will.',
    'If the person may be in danger, tell them to call local emergency services.',
  ];
  // Many chat templates reject a conversation that starts with an assistant message.
  if (routinePrompt) instructions.push(`You have just said: ${JSON.stringify(routinePrompt)}`);
  return instructions.join('\n');
}

/** Removes reasoning blocks, Markdown symbols and emoji, which a speech engine would read out. */
function toSpokenText(completion: string): string {
  return completion
    .replace(/<think>.*?(<\/think>|$)/gs, '')
    .replace(/[*_#`]|\p{Extended_Pictographic}|\uFE0F/gu, '')
    .replace(/\s+/g, ' ');
}

/** Resolves to null when no model is configured, or when it fails or returns no usable text. */
export async function getModelReply(
  context: ServerContext,
  turn: UserTurn
): Promise<AssistantReply | null> {
  const { clock, languageModel, logger } = context;
  if (!languageModel) return null;
  const history = await listChatHistory(context, turn.principal.deviceId);
  try {
    const completion = await languageModel.completeChat([
      { role: 'system', content: buildSystemPrompt(turn, clock.now()) },
      ...history,
      { role: 'user', content: turn.text },
    ]);
    const reply = turnTextSchema.parse(toSpokenText(completion));
    // A model can answer in a language other than the requested one.
    if (!LOCALES.some(locale => containsDosingAdvice(reply, locale))) return { reply };
    return { reply: safetyMessages.getTranslator(turn.language)('dosing'), callOffer: {} };
  } catch (error) {
    logger.warn({ err: error, circleId: turn.circle.id }, 'Language model completion failed');
    return null;
  }
}
