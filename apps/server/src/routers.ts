import type { Router } from 'express';

import { createAssistantRouter } from './assistant/assistantRoutes';
import { createAccountRouter } from './auth/accountRoutes';
import { createAuthRouter } from './auth/authRoutes';
import { createEmailCodeRouter } from './auth/emailCodeRoutes';
import { createCallRouter } from './calls/callRoutes';
import { createCircleRouter } from './circles/circleRoutes';
import { createMembershipRouter } from './circles/membershipRoutes';
import type { ServerContext } from './context';
import { createDeviceRouter } from './devices/deviceRoutes';
import { createHistoryRouter } from './history/historyRoutes';
import { createHealthRouter } from './http/healthRoutes';
import { createMediaRouter } from './media/mediaRoutes';
import { createMediaItemRouter } from './mediaItems/mediaItemRoutes';
import { createCallRequestRouter } from './notifications/callRequestRoutes';
import { createOccurrenceRouter } from './occurrences/occurrenceRoutes';
import { createAvatarRouter } from './photos/avatarRoutes';
import { createPhotoRouter } from './photos/photoRoutes';
import { createReminderRouter } from './reminders/reminderRoutes';
import { createRoutineRouter } from './routines/routineRoutes';
import { createRoutineRunRouter } from './routines/routineRunRoutes';
import { createTodoRouter } from './todos/todoRoutes';
import { createWeatherRouter } from './weather/weatherRoutes';

/** Each router declares full paths and is mounted at the root. */
export function createRouters(context: ServerContext): Router[] {
  return [
    createHealthRouter(context),
    createAuthRouter(context),
    createEmailCodeRouter(context),
    createAccountRouter(context),
    createDeviceRouter(context),
    createCircleRouter(context),
    createMembershipRouter(context),
    createReminderRouter(context),
    createOccurrenceRouter(context),
    createHistoryRouter(context),
    createTodoRouter(context),
    createCallRequestRouter(context),
    createCallRouter(context),
    createMediaRouter(context),
    createPhotoRouter(context),
    createAvatarRouter(context),
    createMediaItemRouter(context),
    createAssistantRouter(context),
    createRoutineRouter(context),
    createRoutineRunRouter(context),
    createWeatherRouter(context),
  ];
}
