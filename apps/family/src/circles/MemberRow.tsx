import type { Member } from '@kinbell/domain';
import { AppText, IconButton, useMessages } from '@kinbell/ui';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../forms/ErrorBanner';
import { SwitchField } from '../forms/SwitchField';
import { useRequest } from '../forms/useRequest';
import { RequestDialog } from '../layout/RequestDialog';
import { memberMessages } from '../locales/memberMessages';
import { Avatar } from '../photos/Avatar';
import { useServices } from '../state/hooks';

interface MemberRowProps {
  member: Member;
}

/** The owner's controls for one member. */
export function MemberRow({ member }: MemberRowProps): ReactElement {
  const { api, circles } = useServices();
  const t = useMessages(memberMessages);
  const { runRequest, errorCode } = useRequest();
  const [isRemoving, setIsRemoving] = useState(false);
  const { circleId, accountId, displayName: name } = member;

  async function updatePermission(seesConfirmations: boolean): Promise<void> {
    await api.circles.updateMember(circleId, accountId, { seesConfirmations });
    await circles.syncCircles();
  }

  async function removeMember(): Promise<void> {
    await api.circles.removeMember(circleId, accountId);
    await circles.syncCircles();
  }

  return (
    <View style={styles.member}>
      <View style={styles.heading}>
        <Avatar person={member} size={40} />
        <AppText role="heading" variant="heading" style={styles.name}>
          {name}
        </AppText>
        {member.role === 'owner' ? (
          <AppText variant="caption" color="textMuted">
            {t('owner')}
          </AppText>
        ) : (
          <IconButton
            icon={UserMinus}
            color="danger"
            accessibilityLabel={t('removeMember', { name })}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </View>
      <SwitchField
        label={t('seesConfirmations')}
        accessibilityLabel={t('memberSeesConfirmations', { name })}
        value={member.seesConfirmations}
        onChange={value => runRequest(() => updatePermission(value))}
      />
      <ErrorBanner errorCode={errorCode} />
      {isRemoving && (
        <RequestDialog
          title={t('removeTitle', { name })}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          sendRequest={removeMember}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  member: { gap: 4 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 48 },
  name: { flex: 1 },
});
