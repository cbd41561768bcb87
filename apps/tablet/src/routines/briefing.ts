import { selectIsOffline, selectOpenTodoCount } from '@kinbell/client';
import {
  describeUpcomingReminders,
  describeWeather,
  formatLocalDate,
  getLocalDate,
  joinSentences,
} from '@kinbell/domain';

import { getSpeechContext } from '../assistant/describeRecords';
import { selectSeniorName } from '../circle/circleSlice';
import { routineMessages } from '../locales/routineMessages';
import { selectOccurrences } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import { getDailyFact } from './facts/dailyFacts';

/** Only the weather needs the server, and it is left out when the request fails. */
export async function composeBriefing(core: PairedCore): Promise<string> {
  const { api, circleId, store } = core;
  const weather = selectIsOffline(store.getState())
    ? null
    : await api.weather.getWeather(circleId).catch(() => null);

  const state = store.getState();
  const context = getSpeechContext(core);
  const { nowMs, timezone, locale } = context;
  const t = routineMessages.getTranslator(locale);
  const today = getLocalDate(nowMs, timezone);
  const todoCount = selectOpenTodoCount(state, circleId);
  return joinSentences(
    [
      t('greeting', { name: selectSeniorName(state), date: formatLocalDate(today, locale) }),
      weather && describeWeather(weather, locale),
      describeUpcomingReminders(selectOccurrences(state), context),
      todoCount > 0 ? t('todos', { count: todoCount }) : t('noTodos'),
      t('fact', { fact: getDailyFact(today, locale) }),
      t('closingQuestion'),
    ],
    locale
  );
}
