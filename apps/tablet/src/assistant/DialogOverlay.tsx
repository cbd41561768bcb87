import type { ReactElement } from 'react';

import { activityReleased } from '../activity/activitySlice';
import { Overlay } from '../layout/Overlay';
import { ConversationScreen } from '../screens/ConversationScreen';
import { useCore, useTabletSelector } from '../state/hooks';
import { selectDialogActivity } from './dialogRunner';

export function DialogOverlay(): ReactElement | null {
  const { store } = useCore();
  const activity = useTabletSelector(selectDialogActivity);
  if (!activity) return null;
  return (
    <Overlay>
      <ConversationScreen
        key={activity}
        onClose={() => store.dispatch(activityReleased(activity))}
      />
    </Overlay>
  );
}
