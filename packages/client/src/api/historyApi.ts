import type { RecentActivity, WeekSummary } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface HistoryApi {
  getWeekSummary(circleId: string, lastDate: string): Promise<WeekSummary>;
  getRecentActivity(circleId: string): Promise<RecentActivity>;
}

export function createHistoryApi(http: HttpClient): HistoryApi {
  return {
    getWeekSummary: (circleId, lastDate) =>
      http.get(`/circles/${circleId}/history/week`, { params: { lastDate } }),
    getRecentActivity: circleId => http.get(`/circles/${circleId}/history/recent`),
  };
}
