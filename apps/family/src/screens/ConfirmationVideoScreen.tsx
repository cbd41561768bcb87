import {
  AppText,
  Button,
  Card,
  commonMessages,
  EmptyState,
  LoadingState,
  useMessages,
} from '@kinbell/ui';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { loadVideoSource } from '../dashboard/loadVideoSource';
import { Letterbox } from '../layout/Letterbox';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { dashboardMessages } from '../locales/dashboardMessages';
import type { VideoSource } from '../native/videoPlayer';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../state/hooks';
import { formatDayAndTime } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';

export function ConfirmationVideoScreen({ route }: ScreenProps<'ConfirmationVideo'>): ReactElement {
  const { circleId, title, confirmedAt, videoPath } = route.params.occurrence;
  const services = useServices();
  const { VideoPlayer } = services.adapters;
  const tabletTime = useTabletTime();
  const t = useMessages(dashboardMessages);
  const tCommon = useMessages(commonMessages);
  const [source, setSource] = useState<VideoSource | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (source !== 'loading') return;
    loadVideoSource(services, circleId, videoPath!).then(setSource, () => setSource('failed'));
  }, [services, circleId, videoPath, source]);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <AppText color="textMuted">
        {t('videoRecorded', { when: formatDayAndTime(confirmedAt!, tabletTime) })}
      </AppText>
      <Card style={styles.player}>
        {source === 'loading' && <LoadingState />}
        {source === 'failed' && (
          <EmptyState icon={VideoOff} title={t('videoFailed')} message={t('videoFailedHint')}>
            <Button
              variant="outlined"
              label={tCommon('retry')}
              onPress={() => setSource('loading')}
            />
          </EmptyState>
        )}
        {typeof source === 'object' && (
          <Letterbox>
            <VideoPlayer source={source} onError={() => setSource('failed')} />
          </Letterbox>
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, minHeight: 240, overflow: 'hidden', padding: 0 },
});
