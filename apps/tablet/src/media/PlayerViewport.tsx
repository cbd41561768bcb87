import { selectIsOffline } from '@kinbell/client';
import { Card, EmptyState, useMessages, useTheme } from '@kinbell/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mediaMessages } from '../locales/mediaMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { MEDIA_ICONS } from './mediaIcons';
import type { Player } from './mediaSlice';
import { selectIsLoaded, selectPlaybackVolume, selectShouldPlay } from './playbackSelectors';

interface PlayerViewportProps {
  player: Player;
}

/** The video, or a message that covers the web page whenever there is no video to show. */
export function PlayerViewport({ player }: PlayerViewportProps): ReactElement {
  const { item, loadId, status, hasStarted, isPausedByUser } = player;
  const { adapters, media } = useServices();
  const { colors } = useTheme();
  const t = useMessages(mediaMessages);
  const isOffline = useTabletSelector(selectIsOffline);
  const isLoaded = useTabletSelector(selectIsLoaded);
  const shouldPlay = useTabletSelector(selectShouldPlay);
  const volume = useTabletSelector(selectPlaybackVolume);

  function renderMessage(): ReactElement | null {
    const icon = MEDIA_ICONS[item.kind];
    if (status === 'failed') {
      const hint = t(isOffline ? 'offlineHint' : 'failedHint');
      return <EmptyState icon={TriangleAlert} title={t('failed')} message={hint} />;
    }
    if (status === 'ended') return <EmptyState icon={icon} title={t('ended')} />;
    if (hasStarted && item.kind === 'video') return null;
    if (isPausedByUser) return <EmptyState icon={Pause} title={t('paused')} />;
    if (hasStarted) return <EmptyState icon={icon} title={t('playing')} />;
    return <EmptyState icon={Hourglass} title={t('loading')} />;
  }

  const message = renderMessage();
  return (
    <Card style={styles.viewport}>
      {isLoaded && (
        <adapters.MediaView
          key={loadId}
          url={item.sourceRef}
          shouldPlay={shouldPlay}
          volume={volume}
          onStatus={media.reportStatus}
        />
      )}
      {message && (
        <View
          aria-live="polite"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
        >
          {message}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', padding: 0 },
});
