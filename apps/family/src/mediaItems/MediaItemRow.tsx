import type { MediaItem } from '@kinbell/domain';
import { AppText, Card, commonMessages, IconButton, useMessages, useTheme } from '@kinbell/ui';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import Tv from 'lucide-react-native/icons/tv';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestDialog } from '../layout/RequestDialog';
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
  const tCommon = useMessages(commonMessages);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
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
      <IconButton
        icon={Trash}
        color="danger"
        accessibilityLabel={t('deleteItem', { title })}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      {isDeleteDialogOpen && (
        <RequestDialog
          title={t('deleteTitle')}
          message={t('deleteMessage', { title })}
          confirmLabel={tCommon('delete')}
          sendRequest={deleteItem}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingRight: 4 },
  text: { flex: 1, gap: 2 },
});
