import { AppText, EmptyState, useMessages } from '@kinbell/ui';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { InviteButton } from '../circles/InviteButton';
import { MemberRow } from '../circles/MemberRow';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { memberMessages } from '../locales/memberMessages';

export function MembersScreen(): ReactElement {
  const { members, seniorName: name } = useCircle();
  const t = useMessages(memberMessages);
  return (
    <Screen hasPullToRefresh header={<ScreenHeader title={t('title')} />} footer={<InviteButton />}>
      <AppText variant="caption" color="textMuted">
        {t('confirmationsHint', { name })}
      </AppText>
      {members.map(member => (
        <MemberRow key={member.accountId} member={member} />
      ))}
      {members.length === 1 && (
        <EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyHint', { name })} />
      )}
    </Screen>
  );
}
