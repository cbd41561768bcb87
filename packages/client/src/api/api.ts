import { createAssistantApi, type AssistantApi } from './assistantApi';
import { type AuthApi, createAuthApi } from './authApi';
import { type CallRequestApi, createCallRequestApi } from './callRequestApi';
import { type CallApi, createCallApi } from './callApi';
import { type CircleApi, createCircleApi } from './circleApi';
import { createDeviceApi, type DeviceApi } from './deviceApi';
import { createHistoryApi, type HistoryApi } from './historyApi';
import type { HttpClient } from './httpClient';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createMediaItemApi, type MediaItemApi } from './mediaItemApi';
import { createOccurrenceApi, type OccurrenceApi } from './occurrenceApi';
import { createPhotoApi, type PhotoApi } from './photoApi';
import { createReminderApi, type ReminderApi } from './reminderApi';
import { createRoutineApi, type RoutineApi } from './routineApi';
import { createTodoApi, type TodoApi } from './todoApi';
import { createWeatherApi, type WeatherApi } from './weatherApi';

export interface Api {
  assistant: AssistantApi;
  auth: AuthApi;
  callRequests: CallRequestApi;
  calls: CallApi;
  circles: CircleApi;
  devices: DeviceApi;
  history: HistoryApi;
  media: MediaApi;
  mediaItems: MediaItemApi;
  occurrences: OccurrenceApi;
  photos: PhotoApi;
  reminders: ReminderApi;
  routines: RoutineApi;
  todos: TodoApi;
  weather: WeatherApi;
}

export function createApi(http: HttpClient): Api {
  return {
    assistant: createAssistantApi(http),
    auth: createAuthApi(http),
    callRequests: createCallRequestApi(http),
    calls: createCallApi(http),
    circles: createCircleApi(http),
    devices: createDeviceApi(http),
    history: createHistoryApi(http),
    media: createMediaApi(http),
    mediaItems: createMediaItemApi(http),
    occurrences: createOccurrenceApi(http),
    photos: createPhotoApi(http),
    reminders: createReminderApi(http),
    routines: createRoutineApi(http),
    todos: createTodoApi(http),
    weather: createWeatherApi(http),
  };
}
