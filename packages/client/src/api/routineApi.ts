import type { InstantRange, ItemList, Routine, RoutineInput, RoutineRun } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface RoutineApi {
  listRoutines(circleId: string): Promise<ItemList<Routine>>;
  /** Creates or replaces the routine `id`. */
  saveRoutine(circleId: string, id: string, input: RoutineInput): Promise<Routine>;
  deleteRoutine(circleId: string, id: string): Promise<void>;
  listRuns(circleId: string, range: InstantRange): Promise<ItemList<RoutineRun>>;
  reportRun(run: RoutineRun): Promise<void>;
}

export function createRoutineApi(http: HttpClient): RoutineApi {
  return {
    listRoutines: circleId => http.get(`/circles/${circleId}/routines`),
    saveRoutine: (circleId, id, input) => http.put(`/circles/${circleId}/routines/${id}`, input),
    deleteRoutine: (circleId, id) => http.delete(`/circles/${circleId}/routines/${id}`),
    listRuns: (circleId, range) => http.get(`/circles/${circleId}/routine-runs`, { params: range }),
    reportRun: run => http.put(`/circles/${run.circleId}/routine-runs/${run.id}`, run),
  };
}
