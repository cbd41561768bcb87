import { formatAlphanumericCode, INVITATION_LIFETIME_DAYS } from '@kinbell/domain';
import { AppText, Button, commonMessages, useMessages } from '@kinbell/ui';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { ErrorBanner } from '../forms/ErrorBanner';
import { useRequest } from '../forms/useRequest';
import { Dialog } from '../layout/Dialog';
import { memberMessages } from '../locales/memberMessages';
import { useServices } from '../state/hooks';
import { useCircle } from './CircleContext';

export function InviteButton(): ReactElement {
  const { api } = useServices();
  const circle = useCircle();
  const t = useMessages(memberMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const [code, setCode] = useState<string | null>(null);

  async function createInvitation(): Promise<void> {
    const invitation = await api.circles.createInvitation(circle.id);
    setCode(formatAlphanumericCode(invitation.code));
  }

  return (
    <>
      <ErrorBanner errorCode={errorCode} />
      <Button
        icon={UserPlus}
        label={t('invite')}
        isBusy={isBusy}
        onPress={() => runRequest(createInvitation)}
      />
      {code !== null && <InvitationDialog code={code} onClose={() => setCode(null)} />}
    </>
  );
}

function InvitationDialog({ code, onClose }: { code: string; onClose(): void }): ReactElement {
  const { shareSheet } = useServices().adapters;
  const t = useMessages(memberMessages);
  const tCommon = useMessages(commonMessages);
  const { runRequest, errorCode } = useRequest();
  const values = { code, name: useCircle().seniorName, dayCount: INVITATION_LIFETIME_DAYS };

  return (
    <Dialog title={t('invitationCode')} onClose={onClose}>
      <AppText variant="display" color="primary" isCentered selectable>
        {code}
      </AppText>
      <AppText color="textMuted">{t('invitationHint', values)}</AppText>
      <ErrorBanner errorCode={errorCode} />
      <Button
        icon={Share2}
        label={t('share')}
        onPress={() => runRequest(() => shareSheet.shareText(t('invitationText', values)))}
      />
      <Button variant="text" label={tCommon('close')} onPress={onClose} />
    </Dialog>
  );
}
