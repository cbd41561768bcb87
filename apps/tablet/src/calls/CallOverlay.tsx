import { type CurrentCall, selectCurrentCall } from '@kinbell/client';
import type { ReactElement } from 'react';

import { AlertBanner } from '../alerts/AlertBanner';
import { Overlay } from '../layout/Overlay';
import { Screen } from '../layout/Screen';
import { CallEndedScreen } from '../screens/CallEndedScreen';
import { CallScreen } from '../screens/CallScreen';
import { IncomingCallScreen } from '../screens/IncomingCallScreen';
import { useTabletSelector } from '../state/hooks';

export function CallOverlay(): ReactElement | null {
  const call = useTabletSelector(selectCurrentCall);
  if (!call) return null;
  return (
    <Overlay>
      <Screen>
        <AlertBanner />
        <CallContent call={call} />
      </Screen>
    </Overlay>
  );
}

function CallContent({ call }: { call: CurrentCall }): ReactElement {
  if (call.outcome) return <CallEndedScreen call={call} outcome={call.outcome} />;
  if (call.phase === 'incoming') return <IncomingCallScreen call={call} />;
  return <CallScreen call={call} />;
}
