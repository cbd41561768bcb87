import { z } from 'zod';

import { localDateSchema } from '../api/fields';
import type { Occurrence } from '../reminders/occurrence';

export const WEEK_DAY_COUNT = 7;

export interface DaySummary {
  localDate: string;
  doneCount: number;
  missedCount: number;
}

export interface WeekSummary {
  /** Seven consecutive days in the circle's time zone, oldest first. */
  days: DaySummary[];
  hasEarlierOccurrences: boolean;
}

/** The latest resolved occurrences of the past 7 days, newest first. */
export interface RecentActivity {
  confirmations: Occurrence[];
  misses: Occurrence[];
}

export const weekQuerySchema = z.object({ lastDate: localDateSchema });
