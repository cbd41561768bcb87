import {
  type AssistantReply,
  DAY_MS,
  describeConfirmations,
  describeUpcomingReminders,
  describeWeather,
  formatLocalDate,
  formatTime,
  getLocalDate,
  joinSentences,
  type Occurrence,
  safetyMessages,
  toInstant,
} from '@kinbell/domain';
import { and, eq, gte } from 'drizzle-orm';
import { DateTime } from 'luxon';

import type { ServerContext } from '../context';
import { occurrences } from '../occurrences/occurrenceTables';
import { getCircleWeather } from '../weather/circleWeather';
import type { UserTurn } from './conversationTurns';
import { findNamedMember } from './findNamedMember';
import { getModelReply } from './modelReply';
import { replyMessages } from './replyMessages';
import { addSpokenTodo, describeOpenTodos } from './todoReplies';

/** Covers the whole of today, also when daylight saving makes it 25 hours long. */
const OCCURRENCE_LOOKBACK_MS = 2 * DAY_MS;

function listOccurrences({ db, clock }: ServerContext, circleId: string): Promise<Occurrence[]> {
  const from = toInstant(clock.now() - OCCURRENCE_LOOKBACK_MS);
  return db
    .select()
    .from(occurrences)
    .where(and(eq(occurrences.circleId, circleId), gte(occurrences.dueAt, from)))
    .orderBy(occurrences.dueAt, occurrences.title);
}

async function getWeatherReply(
  context: ServerContext,
  { circle, language }: UserTurn
): Promise<string> {
  const t = replyMessages.getTranslator(language);
  const weather = await getCircleWeather(context, circle.id);
  if (weather.hasProvider && !weather.city) return t('cityMissing');
  return describeWeather(weather, language) ?? t('weatherUnavailable');
}

function getCallOffer({ circle, language, text }: UserTurn): AssistantReply {
  const t = replyMessages.getTranslator(language);
  const member = findNamedMember(circle.members, text);
  return {
    reply: member ? t('contactCallOffer', { name: member.displayName }) : t('familyCallOffer'),
    callOffer: { contactId: member?.accountId },
  };
}

/** Only the `chat` intent reaches the language model. */
export async function answerTurn(context: ServerContext, turn: UserTurn): Promise<AssistantReply> {
  const { circle, intent, language: locale } = turn;
  const { timezone, seniorName } = circle;
  const t = replyMessages.getTranslator(locale);
  const nowMs = context.clock.now();
  const speechContext = { nowMs, timezone, locale };

  switch (intent) {
    case 'emergency':
    case 'dosing':
      return { reply: safetyMessages.getTranslator(locale)(intent), callOffer: {} };
    case 'checkConfirmation':
      return {
        reply: describeConfirmations(await listOccurrences(context, circle.id), speechContext),
      };
    case 'listReminders':
      return {
        reply: describeUpcomingReminders(await listOccurrences(context, circle.id), speechContext),
      };
    case 'getTime': {
      const { hour } = DateTime.fromMillis(nowMs, { zone: timezone });
      return { reply: t('time', { time: formatTime(nowMs, timezone, locale), count: hour }) };
    }
    case 'getDate': {
      const date = formatLocalDate(getLocalDate(nowMs, timezone), locale, { dateStyle: 'full' });
      return { reply: t('date', { date }) };
    }
    case 'getWeather':
      return { reply: await getWeatherReply(context, turn) };
    case 'listTodos':
      return { reply: await describeOpenTodos(context, turn) };
    case 'addTodo':
      return { reply: await addSpokenTodo(context, turn) };
    case 'requestCall':
      return getCallOffer(turn);
    case 'skipTrack':
    case 'changeVolume':
    case 'help':
    case 'greeting':
    case 'thanks':
      return { reply: t(intent, { name: seniorName }) };
    case 'goodbye':
      return { reply: t('goodbye', { name: seniorName }), endsConversation: true };
    case 'chat': {
      const fallbackReply = turn.routinePrompt
        ? t('routineAcknowledgement')
        : joinSentences([t('unsupported'), t('help')], locale);
      return (await getModelReply(context, turn)) ?? { reply: fallbackReply };
    }
  }
}
