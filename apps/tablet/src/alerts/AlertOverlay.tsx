import type { ReactElement } from 'react';

import { selectCurrentActivity } from '../activity/activitySlice';
import { Overlay } from '../layout/Overlay';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import { AlertScreen } from '../screens/AlertScreen';
import { ReceiptScreen } from '../screens/ReceiptScreen';
import { RecorderScreen } from '../screens/RecorderScreen';
import { useTabletSelector } from '../state/hooks';
import { selectReceipt, selectRecorder } from './alertSlice';

export function AlertOverlay(): ReactElement | null {
  const activity = useTabletSelector(selectCurrentActivity);
  if (activity !== 'reminder') return null;
  return (
    <Overlay>
      <AlertContent />
    </Overlay>
  );
}

function AlertContent(): ReactElement | null {
  const receipt = useTabletSelector(selectReceipt);
  const recorder = useTabletSelector(selectRecorder);
  const [occurrence] = useTabletSelector(selectRingingOccurrences);
  if (receipt) return receipt.status === 'saving' ? null : <ReceiptScreen receipt={receipt} />;
  if (recorder) return <RecorderScreen recorder={recorder} />;
  return occurrence ? <AlertScreen key={occurrence.id} occurrence={occurrence} /> : null;
}
