import type { ReactElement } from 'react';

import { selectCurrentActivity } from '../activity/activitySlice';
import { Overlay } from '../layout/Overlay';
import { DictationScreen } from '../screens/DictationScreen';
import { useTabletSelector } from '../state/hooks';
import { selectDictationStep } from './dictationSlice';

export function DictationOverlay(): ReactElement | null {
  const activity = useTabletSelector(selectCurrentActivity);
  const step = useTabletSelector(selectDictationStep);
  if (activity !== 'dictation' || !step) return null;
  return (
    <Overlay>
      <DictationScreen step={step} />
    </Overlay>
  );
}
