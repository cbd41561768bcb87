import type { MediaItem } from '@kinbell/domain';
import { AppText, Card, useMessages, useTheme } from '@kinbell/ui';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteIconButton } from '../layout/DeleteIconButton';
import { mediaItemMessages } from '../locales/mediaItemMessages';
import { useServices } from '../state/hooks';

interface MediaItemRowProps {
  item: MediaItem;
}

export function MediaItemRow({ item }: MediaItemRowProps): ReactElement {
  const { id, circleId, kind, title, sourceRef } = item;
  const { api, invalidateQueries } = useServices();
  const { colors, metrics } = useTheme();
  const t = useMessages(mediaItemMessages);
  const Icon = kind === 'video' ? Tv : Music;

  async function deleteItem(): Promise<void> {
    await api.mediaItems.deleteMediaItem(circleId, id);
    invalidateQueries('mediaItem:deleted');
  }

  return (
    <Card style={styles.row}>
      <Icon color={colors.primary} size={metrics.iconSize} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {t(kind)} · {new URL(sourceRef).hostname}
        </AppText>
      </View>
      <DeleteIconButton
        accessibilityLabel={t('deleteItem', { title })}
        title={t('deleteTitle')}
        message={t('deleteMessage', { title })}
        sendRequest={deleteItem}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingRight: 4 },
  text: { flex: 1, gap: 2 },
});
