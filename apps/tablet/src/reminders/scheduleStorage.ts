// Occurrences are stored under one key per day, because AsyncStorage cannot read a row above 2 MB.
import { encodeRecord, readRecord, readRecords } from '@kinbell/client';
import {
  compareOccurrences,
  type KeyValueStorage,
  type Occurrence,
  type Reminder,
  type StorageEntry,
} from '@kinbell/domain';
import { shallowEqual } from 'react-redux';

import type { Schedule } from './scheduleSlice';

const REMINDERS_KEY = 'reminders';
const DAY_KEY_PREFIX = 'occurrences:';

export interface ScheduleDifference {
  changedEntries: StorageEntry[];
  emptiedKeys: string[];
  /** The occurrences whose `revision` increased. */
  reports: Occurrence[];
}

export async function readSchedule(storage: KeyValueStorage): Promise<Schedule> {
  const reminders = await readRecord<Reminder[]>(storage, REMINDERS_KEY);
  const days = await readRecords<Occurrence[]>(storage, DAY_KEY_PREFIX);
  return { reminders, occurrences: days.flat().sort(compareOccurrences) };
}

export function getScheduleDifference(stored: Schedule, current: Schedule): ScheduleDifference {
  const changedEntries: StorageEntry[] = [];
  const emptiedKeys: string[] = [];
  if (current.reminders !== stored.reminders) {
    changedEntries.push(encodeRecord(REMINDERS_KEY, current.reminders));
  }

  const allOccurrences = [...stored.occurrences, ...current.occurrences];
  for (const date of new Set(allOccurrences.map(({ localDate }) => localDate))) {
    const storedDay = stored.occurrences.filter(({ localDate }) => localDate === date);
    const currentDay = current.occurrences.filter(({ localDate }) => localDate === date);
    if (shallowEqual(storedDay, currentDay)) continue;
    changedEntries.push(encodeRecord(DAY_KEY_PREFIX + date, currentDay));
    if (currentDay.length === 0) emptiedKeys.push(DAY_KEY_PREFIX + date);
  }

  const storedRevisions = new Map(stored.occurrences.map(({ id, revision }) => [id, revision]));
  const reports = current.occurrences.filter(
    ({ id, revision }) => revision > (storedRevisions.get(id) ?? 0)
  );
  return { changedEntries, emptiedKeys, reports };
}
