import type { CallOutcome, CurrentCall } from '@kinbell/client';
import type { MessageKey } from '@kinbell/domain';
import { Button, commonMessages, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { CallerSummary } from '../calls/CallerSummary';
import { callMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

const OUTCOME_MESSAGE_KEYS: Partial<Record<CallOutcome, MessageKey<typeof callMessages>>> = {
  noAnswer: 'missed',
  connectionLost: 'connectionLost',
  deviceOffline: 'connectionLost',
  permissionDenied: 'permissionDenied',
  captureFailed: 'captureFailed',
};

interface CallEndedScreenProps {
  call: CurrentCall;
  outcome: CallOutcome;
}

export function CallEndedScreen({ call, outcome }: CallEndedScreenProps): ReactElement {
  const { calls } = useServices();
  const t = useMessages(callMessages);
  const tCommon = useMessages(commonMessages);
  return (
    <>
      <CallerSummary call={call} message={t(OUTCOME_MESSAGE_KEYS[outcome] ?? 'ended')} />
      <Button label={tCommon('close')} onPress={calls.closeCall} />
    </>
  );
}
