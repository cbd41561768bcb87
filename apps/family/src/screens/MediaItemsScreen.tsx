import type { ItemList, MediaItem } from '@kinbell/domain';
import { Button, EmptyState, useMessages } from '@kinbell/ui';
import Plus from 'lucide-react-native/icons/plus';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement, ReactNode } from 'react';

import { useCircle } from '../circles/CircleContext';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { mediaItemMessages } from '../locales/mediaItemMessages';
import { useListMediaItemsQuery } from '../mediaItems/mediaItemQueries';
import { MediaItemRow } from '../mediaItems/MediaItemRow';
import type { ScreenProps } from '../navigation/routes';

export function MediaItemsScreen({ navigation }: ScreenProps<'MediaItems'>): ReactElement {
  const { id: circleId, seniorName } = useCircle();
  const t = useMessages(mediaItemMessages);
  const query = useListMediaItemsQuery(circleId);
  const openForm = (): void => navigation.navigate('AddMediaItem');

  function renderItems({ items }: ItemList<MediaItem>): ReactNode {
    if (items.length > 0) return items.map(item => <MediaItemRow key={item.id} item={item} />);
    const hint = t('emptyHint', { name: seniorName });
    return <EmptyState icon={Tv} title={t('emptyTitle')} message={hint} />;
  }

  return (
    <Screen
      hasPullToRefresh
      header={<ScreenHeader title={t('listTitle')} />}
      footer={<Button icon={Plus} label={t('addLink')} onPress={openForm} />}
    >
      <QueryContent query={query}>{renderItems}</QueryContent>
    </Screen>
  );
}
