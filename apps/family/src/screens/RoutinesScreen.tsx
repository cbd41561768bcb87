import type { ItemList, Routine } from '@kinbell/domain';
import { Button, EmptyState, useMessages } from '@kinbell/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { routineMessages } from '../locales/routineMessages';
import type { ScreenProps } from '../navigation/routes';
import { useListRoutinesQuery } from '../routines/routineQueries';
import { RoutineRow } from '../routines/RoutineRow';
import { WeatherCityRow } from '../weather/WeatherCityRow';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>): ReactElement {
  const { id: circleId, seniorName } = useCircle();
  const t = useMessages(routineMessages);
  const query = useListRoutinesQuery(circleId);
  const openEditor = (): void => navigation.navigate('RoutineEditor', {});

  function renderRoutines({ items }: ItemList<Routine>): ReactNode {
    if (items.length > 0) return items.map(item => <RoutineRow key={item.id} routine={item} />);
    const hint = t('emptyHint', { name: seniorName });
    return <EmptyState icon={CalendarClock} title={t('emptyTitle')} message={hint} />;
  }

  return (
    <Screen
      hasPullToRefresh
      header={<ScreenHeader title={t('listTitle')} />}
      footer={<Button icon={Plus} label={t('newRoutine')} onPress={openEditor} />}
    >
      <QueryContent query={query}>{renderRoutines}</QueryContent>
      <View style={styles.weatherCity}>
        <WeatherCityRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  weatherCity: { marginTop: 'auto', paddingTop: 12 },
});
