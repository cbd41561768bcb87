import { useMessages } from '@kinbell/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { MenuRow } from '../layout/MenuRow';
import { routineMessages } from '../locales/routineMessages';
import { useFamilyNavigation } from '../navigation/routes';

export function RoutinesMenuRow(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(routineMessages);
  return (
    <MenuRow
      icon={CalendarClock}
      title={t('listTitle')}
      description={t('menuHint')}
      onPress={() => navigation.navigate('Routines')}
    />
  );
}
