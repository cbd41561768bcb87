import { formatList } from '@kinbell/domain';
import { useLocale, useMessages } from '@kinbell/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { MenuRow } from '../layout/MenuRow';
import { circleMessages } from '../locales/circleMessages';
import { memberMessages } from '../locales/memberMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useCircle, useMembership } from './CircleContext';

/** Renders nothing unless the account owns the open circle. */
export function OwnerMenuRows(): ReactElement | null {
  const navigation = useFamilyNavigation();
  const { deviceId, members } = useCircle();
  const { role } = useMembership();
  const locale = useLocale();
  const t = useMessages(circleMessages);
  const tMember = useMessages(memberMessages);
  if (role !== 'owner') return null;
  const memberNames = members.map(member => member.displayName);
  return (
    <>
      <MenuRow
        icon={Users}
        title={tMember('title')}
        description={formatList(memberNames, locale)}
        onPress={() => navigation.navigate('Members')}
      />
      <MenuRow
        icon={RefreshCw}
        title={t(deviceId ? 'replaceTablet' : 'connectTablet')}
        onPress={() => navigation.navigate('ReplaceTablet')}
      />
    </>
  );
}
