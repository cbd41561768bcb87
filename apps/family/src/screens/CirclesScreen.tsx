import { selectIsOffline } from '@kinbell/client';
import { type CircleDetails, formatList } from '@kinbell/domain';
import { Button, EmptyState, useLocale, useMessages } from '@kinbell/ui';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { circleOpened, selectCircles } from '../circles/circleSlice';
import { MenuRow } from '../layout/MenuRow';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { circleMessages } from '../locales/circleMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useFamilySelector, useServices } from '../state/hooks';

export function CirclesScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { circles, store } = useServices();
  const locale = useLocale();
  const t = useMessages(circleMessages);
  const currentData = useFamilySelector(selectCircles) ?? undefined;
  const error = useFamilySelector(selectIsOffline) ? 'network' : undefined;

  function openCircle(circle: CircleDetails): void {
    navigation.popToTop();
    store.dispatch(circleOpened(circle));
  }

  return (
    <Screen
      hasPullToRefresh
      header={<ScreenHeader title={t('listTitle')} />}
      footer={
        currentData && (
          <Button
            icon={Plus}
            label={t('addTablet')}
            onPress={() => navigation.navigate('AddTablet')}
          />
        )
      }
    >
      <QueryContent query={{ currentData, error, refetch: circles.syncCircles }}>
        {items =>
          items.length === 0 ? (
            <EmptyState icon={Tablet} title={t('emptyTitle')} message={t('emptyHint')} />
          ) : (
            items.map(circle => (
              <MenuRow
                key={circle.id}
                icon={Tablet}
                title={circle.seniorName}
                description={formatList(
                  circle.members.map(member => member.displayName),
                  locale
                )}
                onPress={() => openCircle(circle)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
