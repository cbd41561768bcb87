import { createTheme, ThemeContext, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { selectCurrentActivity } from '../activity/activitySlice';
import { Overlay } from '../layout/Overlay';
import { PhotoFrameScreen } from '../screens/PhotoFrameScreen';
import { useTabletSelector } from '../state/hooks';

/** Uses the dark theme at every hour, so that the margins do not outshine the photo. */
export function PhotoFrameOverlay(): ReactElement | null {
  const { metrics } = useTheme();
  const activity = useTabletSelector(selectCurrentActivity);
  if (activity !== 'photoFrame') return null;
  return (
    <ThemeContext value={createTheme(true, metrics)}>
      <Overlay>
        <PhotoFrameScreen />
      </Overlay>
    </ThemeContext>
  );
}
