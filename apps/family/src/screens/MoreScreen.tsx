import { useMessages } from '@kinbell/ui';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { LeaveCircleButton } from '../circles/LeaveCircleButton';
import { OwnerMenuRows } from '../circles/OwnerMenuRows';
import { MenuRow } from '../layout/MenuRow';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { circleMessages } from '../locales/circleMessages';
import { navigationMessages } from '../locales/navigationMessages';
import { MediaItemsMenuRow } from '../mediaItems/MediaItemsMenuRow';
import { useFamilyNavigation } from '../navigation/routes';
import { RoutinesMenuRow } from '../routines/RoutinesMenuRow';

export function MoreScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(navigationMessages);
  const tAccount = useMessages(accountMessages);
  const tCircle = useMessages(circleMessages);
  return (
    <Screen header={<ScreenHeader title={t('more')} />}>
      <OwnerMenuRows />
      <RoutinesMenuRow />
      <MediaItemsMenuRow />
      <MenuRow
        icon={Tablet}
        title={tCircle('listTitle')}
        onPress={() => navigation.navigate('Circles')}
      />
      <MenuRow
        icon={CircleUser}
        title={tAccount('title')}
        onPress={() => navigation.navigate('Account')}
      />
      <LeaveCircleButton />
    </Screen>
  );
}
