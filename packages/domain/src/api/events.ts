import type { CallClientEvents, CallEvents } from '../calls/call';
import type { CircleEvents } from '../circles/circle';
import type { DeviceEvents } from '../devices/device';
import type { MediaItemEvents } from '../mediaItems/mediaItem';
import type { NotificationEvents } from '../notifications/notification';
import type { PhotoEvents } from '../photos/photo';
import type { OccurrenceEvents } from '../reminders/occurrence';
import type { ReminderEvents } from '../reminders/reminder';
import type { RoutineEvents } from '../routines/routine';
import type { TodoEvents } from '../todos/todo';
import type { WeatherEvents } from '../weather/weather';

interface SyncEvents {
  /** The server may have lost events, so the client must refetch. */
  'sync:required': () => void;
}

/** Socket.IO events from the server to clients. */
export type ServerEvents = SyncEvents &
  CallEvents &
  CircleEvents &
  DeviceEvents &
  MediaItemEvents &
  NotificationEvents &
  OccurrenceEvents &
  PhotoEvents &
  ReminderEvents &
  RoutineEvents &
  TodoEvents &
  WeatherEvents;

/** Socket.IO events from clients to the server. */
export type ClientEvents = CallClientEvents;
