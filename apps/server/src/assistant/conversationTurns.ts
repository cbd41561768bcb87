import {
  type AssistantTurnInput,
  type CircleDetails,
  DAY_MS,
  type Intent,
  MINUTE_MS,
  toInstant,
} from '@kinbell/domain';
import { and, desc, eq, gt, lte, notInArray } from 'drizzle-orm';

import type { DevicePrincipal } from '../auth/principal';
import type { ServerContext } from '../context';
import { conversationTurns } from './assistantTables';
import type { ChatMessage } from './languageModel';

const TURN_RETENTION_MS = 30 * DAY_MS;
const HISTORY_WINDOW_MS = 30 * MINUTE_MS;
const MAX_HISTORY_TURN_COUNT = 12;
/** The turns that a language model never receives, not even as history. */
const SAFETY_INTENTS: Intent[] = ['emergency', 'dosing', 'checkConfirmation'];

/** The senior's utterance that is being answered. */
export interface UserTurn extends AssistantTurnInput {
  intent: Intent;
  principal: DevicePrincipal;
  circle: CircleDetails;
}

export async function storeExchange(
  { db, clock }: ServerContext,
  { principal, circle, intent, text }: UserTurn,
  reply: string
): Promise<void> {
  const commonColumns = {
    deviceId: principal.deviceId,
    circleId: circle.id,
    intent,
    at: toInstant(clock.now()),
  };
  await db.insert(conversationTurns).values([
    { ...commonColumns, role: 'user', text },
    { ...commonColumns, role: 'assistant', text: reply },
  ]);
}

/** Lists the device's recent turns for a language model, oldest first. */
export async function listChatHistory(
  { db, clock }: ServerContext,
  deviceId: string
): Promise<ChatMessage[]> {
  const messages = await db
    .select({ role: conversationTurns.role, content: conversationTurns.text })
    .from(conversationTurns)
    .where(
      and(
        eq(conversationTurns.deviceId, deviceId),
        gt(conversationTurns.at, toInstant(clock.now() - HISTORY_WINDOW_MS)),
        notInArray(conversationTurns.intent, SAFETY_INTENTS)
      )
    )
    .orderBy(desc(conversationTurns.sequenceNumber))
    .limit(MAX_HISTORY_TURN_COUNT);
  return messages.reverse();
}

export async function deleteExpiredTurns({ db, clock }: ServerContext): Promise<void> {
  const cutoff = toInstant(clock.now() - TURN_RETENTION_MS);
  await db.delete(conversationTurns).where(lte(conversationTurns.at, cutoff));
}
