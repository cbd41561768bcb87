import { selectIsOffline } from '@kinbell/client';
import { formatList } from '@kinbell/domain';
import { Button, EmptyState, IconButton, useLocale, useMessages } from '@kinbell/ui';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { selectCircles } from '../circles/circleSlice';
import { useOpenCircle } from '../circles/useOpenCircle';
import { MenuRow } from '../layout/MenuRow';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { circleMessages } from '../locales/circleMessages';
import { memberMessages } from '../locales/memberMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useFamilySelector, useServices } from '../state/hooks';

export function CirclesScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { circles } = useServices();
  const openCircle = useOpenCircle();
  const locale = useLocale();
  const t = useMessages(circleMessages);
  const tAccount = useMessages(accountMessages);
  const tMember = useMessages(memberMessages);
  const currentData = useFamilySelector(selectCircles) ?? undefined;
  const error = useFamilySelector(selectIsOffline) ? 'network' : undefined;

  return (
    <Screen
      hasPullToRefresh
      header={
        <ScreenHeader
          title={t('listTitle')}
          action={
            <IconButton
              icon={CircleUser}
              color="primary"
              accessibilityLabel={tAccount('title')}
              onPress={() => navigation.navigate('Account')}
            />
          }
        />
      }
      footer={
        currentData && (
          <>
            <Button
              icon={Plus}
              label={t('addTablet')}
              onPress={() => navigation.navigate('AddTablet')}
            />
            <Button
              variant="outlined"
              label={tMember('joinTitle')}
              onPress={() => navigation.navigate('JoinCircle')}
            />
          </>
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
