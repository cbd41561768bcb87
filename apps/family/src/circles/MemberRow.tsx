import type { Member } from '@kinbell/domain';
import { AppText, Card, IconButton, useMessages } from '@kinbell/ui';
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
  const isOwner = member.role === 'owner';

  async function updatePermission(seesConfirmations: boolean): Promise<void> {
    await api.circles.updateMember(circleId, accountId, { seesConfirmations });
    await circles.syncCircles();
  }

  async function removeMember(): Promise<void> {
    await api.circles.removeMember(circleId, accountId);
    await circles.syncCircles();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Avatar person={member} size={40} />
        <View style={styles.name}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {isOwner && (
            <AppText variant="caption" color="textMuted">
              {t('owner')}
            </AppText>
          )}
        </View>
        {!isOwner && (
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
        style={styles.permission}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 12,
  },
  name: { flex: 1 },
  permission: { borderRadius: 0, borderTopWidth: 1, borderWidth: 0 },
});
