import { Button, useLocale, useMessages } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';

import { RequestDialog } from '../layout/RequestDialog';
import { memberMessages } from '../locales/memberMessages';
import { useServices } from '../state/hooks';
import { useCircle } from './CircleContext';
import { describeDeparture } from './describeDeparture';

export function LeaveCircleButton(): ReactElement {
  const { accountId, api, circles } = useServices();
  const circle = useCircle();
  const locale = useLocale();
  const t = useMessages(memberMessages);
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveCircle(): Promise<void> {
    if (circle.ownerId === accountId) await api.circles.leaveAsOwner(circle.id);
    else await api.circles.removeMember(circle.id, accountId);
    await circles.syncCircles();
  }

  return (
    <>
      <Button variant="text" label={t('leaveCircle')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RequestDialog
          title={t('leaveTitle', { name: circle.seniorName })}
          message={describeDeparture(circle, accountId, locale)}
          confirmLabel={t(circle.members.length === 1 ? 'leaveAndDelete' : 'leave')}
          sendRequest={leaveCircle}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
