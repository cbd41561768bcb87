import { MAX_PHOTO_SIDE_PX, MAX_SLIDESHOW_PHOTO_COUNT } from '@kinbell/domain';
import { AppText, Banner, Button, EmptyState, useMessages } from '@kinbell/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { useRequest } from '../forms/useRequest';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenList } from '../layout/ScreenList';
import { navigationMessages } from '../locales/navigationMessages';
import { photoMessages } from '../locales/photoMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { PhotoCard } from '../photos/PhotoCard';
import { useListPhotosQuery } from '../photos/photoQueries';
import { useCore } from '../state/hooks';

export function PhotosScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { photoPicker } = useCore().adapters;
  const { id: circleId, seniorName: name } = useCircle();
  const t = useMessages(photoMessages);
  const tNavigation = useMessages(navigationMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const query = useListPhotosQuery(circleId);
  const photos = query.currentData?.items ?? [];

  async function choosePhoto(): Promise<void> {
    const uri = await photoPicker.pickPhoto(MAX_PHOTO_SIDE_PX);
    if (uri) navigation.navigate('SendPhoto', { uri });
  }

  const header = (
    <>
      <ScreenHeader title={tNavigation('photos')} />
      {photos.length > MAX_SLIDESHOW_PHOTO_COUNT && (
        <AppText variant="caption" color="textMuted">
          {t('slideshowLimit', { maxCount: MAX_SLIDESHOW_PHOTO_COUNT })}
        </AppText>
      )}
    </>
  );

  const footer = (
    <>
      {errorCode && <Banner tone="danger" icon={TriangleAlert} message={t('pickerFailed')} />}
      <Button
        icon={ImagePlus}
        label={t('sendPhoto')}
        isBusy={isBusy}
        onPress={() => runRequest(choosePhoto)}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ScreenList
        data={photos}
        initialNumToRender={3}
        renderItem={({ item }) => <PhotoCard photo={item} />}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon={ImageIcon}
                title={t('emptyTitle')}
                message={t('emptyHint', { name })}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
