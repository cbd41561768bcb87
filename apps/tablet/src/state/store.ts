import {
  callSlice,
  connectionSlice,
  createPersistence,
  isolateSubscribers,
  type Persistor,
  type RuntimeScope,
  todoSlice,
} from '@kinbell/client';
import { configureStore, type StateFromReducersMapObject, type Store } from '@reduxjs/toolkit';

import { activitySlice } from '../activity/activitySlice';
import { alertSlice } from '../alerts/alertSlice';
import { dialogSlice } from '../assistant/dialogSlice';
import { circleSlice } from '../circle/circleSlice';
import { deviceSlice } from '../device/deviceSlice';
import { mediaSlice } from '../media/mediaSlice';
import { photoSlice } from '../photos/photoSlice';
import { scheduleSlice } from '../reminders/scheduleSlice';
import { dictationSlice } from '../todos/dictationSlice';
import { voiceSlice } from '../voice/voiceSlice';

const reducers = {
  activity: activitySlice.reducer,
  alert: alertSlice.reducer,
  call: callSlice.reducer,
  circle: circleSlice.reducer,
  connection: connectionSlice.reducer,
  device: deviceSlice.reducer,
  dialog: dialogSlice.reducer,
  dictation: dictationSlice.reducer,
  media: mediaSlice.reducer,
  photos: photoSlice.reducer,
  schedule: scheduleSlice.reducer,
  todos: todoSlice.reducer,
  voice: voiceSlice.reducer,
};

export type TabletState = StateFromReducersMapObject<typeof reducers>;
export type TabletStore = Store<TabletState>;

export async function openStore(
  scope: RuntimeScope
): Promise<{ store: TabletStore; persistor: Persistor }> {
  const { persistSlice, rehydrateStore } = createPersistence(scope);
  const reducer: typeof reducers = {
    ...reducers,
    circle: persistSlice(circleSlice),
    device: persistSlice(deviceSlice, ['settings']),
    photos: persistSlice(photoSlice, ['items']),
    media: persistSlice(mediaSlice, ['items', 'volumePercent']),
    todos: persistSlice(todoSlice, ['rejections']),
  };
  const store = configureStore({
    reducer,
    // The development checks traverse every occurrence on each action.
    middleware: getDefault => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  return {
    store: isolateSubscribers(store, scope.logError),
    persistor: await rehydrateStore(store),
  };
}
