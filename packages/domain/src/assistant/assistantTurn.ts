import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import { localeSchema } from '../i18n/locale';

export const turnTextSchema = createTextSchema(1, 1000);

export const assistantTurnSchema = z.object({
  text: turnTextSchema,
  language: localeSchema,
  /** The opening of the routine that `text` replies to. */
  routinePrompt: turnTextSchema.optional(),
});
export type AssistantTurnInput = z.infer<typeof assistantTurnSchema>;

export interface AssistantReply {
  reply: string;
  /** `reply` offers to ask for a call: from `contactId`, or without it from any member. */
  callOffer?: { contactId?: string };
  endsConversation?: boolean;
}
