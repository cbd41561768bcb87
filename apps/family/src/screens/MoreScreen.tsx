import { useMessages } from '@kinbell/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';

import { LeaveCircleButton } from '../circles/LeaveCircleButton';
import { OwnerMenuRows } from '../circles/OwnerMenuRows';
import { MenuRow } from '../layout/MenuRow';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { circleMessages } from '../locales/circleMessages';
import { mediaItemMessages } from '../locales/mediaItemMessages';
import { navigationMessages } from '../locales/navigationMessages';
import { routineMessages } from '../locales/routineMessages';
import { useFamilyNavigation } from '../navigation/routes';

export function MoreScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(navigationMessages);
  const tAccount = useMessages(accountMessages);
  const tCircle = useMessages(circleMessages);
  const tMediaItem = useMessages(mediaItemMessages);
  const tRoutine = useMessages(routineMessages);
  return (
    <Screen header={<ScreenHeader title={t('more')} />}>
      <OwnerMenuRows />
      <MenuRow
        icon={CalendarClock}
        title={tRoutine('listTitle')}
        description={tRoutine('menuHint')}
        onPress={() => navigation.navigate('Routines')}
      />
      <MenuRow
        icon={Tv}
        title={tMediaItem('listTitle')}
        description={tMediaItem('menuHint')}
        onPress={() => navigation.navigate('MediaItems')}
      />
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
