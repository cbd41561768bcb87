import { DAY_MS, type Locale } from '@kinbell/domain';

import { CULTURE_FACTS } from './cultureFacts';
import { NATURE_FACTS } from './natureFacts';

const FACTS = [...NATURE_FACTS, ...CULTURE_FACTS];
/** Varies the topic from day to day. It is coprime with the fact count, so every fact is used. */
const DAILY_INDEX_STEP = 23;

export function getDailyFact(localDate: string, locale: Locale): string {
  const dayNumber = Date.parse(localDate) / DAY_MS;
  return FACTS[(dayNumber * DAILY_INDEX_STEP) % FACTS.length]![locale];
}
