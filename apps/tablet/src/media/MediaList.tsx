import type { MediaItem, MediaItemKind } from '@kinbell/domain';
import { AppText, Card, EmptyState, LoadingState, useMessages, useTheme } from '@kinbell/ui';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../layout/PagedList';
import { mediaMessages } from '../locales/mediaMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { MEDIA_ICONS } from './mediaIcons';
import { selectMediaItems } from './mediaSlice';

interface MediaListProps {
  kind: MediaItemKind;
}

export function MediaList({ kind }: MediaListProps): ReactElement {
  const { media } = useServices();
  const { colors, metrics } = useTheme();
  const t = useMessages(mediaMessages);
  const items = useTabletSelector(selectMediaItems)?.filter(item => item.kind === kind);

  function renderCard({ item }: { item: MediaItem }): ReactElement {
    return (
      <Card onPress={() => media.openItem(item)} style={[styles.card, { gap: metrics.padding }]}>
        <View style={[styles.icon, { backgroundColor: colors.primary }]}>
          <Play color={colors.onPrimary} size={metrics.iconSize} />
        </View>
        <AppText variant="heading" style={styles.title}>
          {item.title}
        </AppText>
      </Card>
    );
  }

  if (!items) return <LoadingState />;
  if (items.length > 0) return <PagedList data={items} renderItem={renderCard} />;
  return <EmptyState icon={MEDIA_ICONS[kind]} title={t(`${kind}Empty`)} message={t('emptyHint')} />;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  icon: { borderRadius: 999, padding: 24 },
  title: { flex: 1 },
});
