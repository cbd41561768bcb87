import { formatLocalDate, getLocalDate, type Photo } from '@kinbell/domain';
import {
  AppText,
  Button,
  Card,
  commonMessages,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { DeleteIconButton } from '../layout/DeleteIconButton';
import { photoMessages } from '../locales/photoMessages';
import { useServices } from '../state/hooks';
import { MediaImage } from './MediaImage';

interface PhotoCardProps {
  photo: Photo;
}

export function PhotoCard({ photo }: PhotoCardProps): ReactElement {
  const { accountId, adapters, api, invalidateQueries } = useServices();
  const circle = useCircle();
  const { colors } = useTheme();
  const locale = useLocale();
  const t = useMessages(photoMessages);
  const tCommon = useMessages(commonMessages);

  const canDelete = accountId === photo.senderId || accountId === circle.ownerId;
  const sender = circle.members.find(member => member.accountId === photo.senderId);
  const localDate = getLocalDate(
    Date.parse(photo.createdAt),
    adapters.systemSettings.getTimezone()
  );
  const attribution = [
    sender?.displayName ?? t('formerMember'),
    formatLocalDate(localDate, locale, { year: 'numeric', month: 'short', day: 'numeric' }),
  ].join(' · ');
  const description = photo.caption ?? attribution;

  async function deletePhoto(): Promise<void> {
    await api.photos.deletePhoto(photo.circleId, photo.id);
    invalidateQueries('photo:deleted');
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.image, { backgroundColor: colors.primaryContainer }]}>
        <MediaImage
          path={photo.path}
          accessibilityLabel={t('photoLabel', { description })}
          contentFit="contain"
          renderFailure={retryLoad => (
            <>
              <AppText isCentered>{t('imageFailed')}</AppText>
              <Button variant="text" label={tCommon('retry')} onPress={retryLoad} />
            </>
          )}
        />
      </View>
      <View style={styles.details}>
        <View style={styles.text}>
          {photo.caption ? <AppText variant="label">{photo.caption}</AppText> : null}
          <AppText variant="caption" color="textMuted">
            {attribution}
          </AppText>
        </View>
        {canDelete && (
          <DeleteIconButton
            accessibilityLabel={t('deleteLabel', { description })}
            title={t('deleteTitle')}
            message={t('deleteMessage')}
            sendRequest={deletePhoto}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  image: { alignItems: 'center', aspectRatio: 4 / 3, justifyContent: 'center' },
  details: { alignItems: 'center', flexDirection: 'row', paddingLeft: 16, paddingRight: 4 },
  text: { flex: 1, gap: 2, paddingRight: 12, paddingVertical: 12 },
});
