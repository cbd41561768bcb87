import { Button, useMessages } from '@kinbell/ui';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { callMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

/** Calls the open circle's tablet. Renders nothing while the circle has no tablet. */
export function CallButton(): ReactElement | null {
  const { accountId, calls } = useServices();
  const { id: circleId, deviceId, seniorName } = useCircle();
  const t = useMessages(callMessages);
  if (!deviceId) return null;
  return (
    <Button
      icon={Video}
      label={t('call')}
      accessibilityLabel={t('callSenior', { name: seniorName })}
      onPress={() => calls.initiateCall(circleId, accountId)}
    />
  );
}
