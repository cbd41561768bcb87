import { MAX_VIDEO_DURATION_MS, SECOND_MS } from '@kinbell/domain';
import {
  AppText,
  Button,
  commonMessages,
  DARK_COLORS,
  LoadingState,
  useClockValue,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recorder } from '../alerts/alertSlice';
import { useTapGuard } from '../alerts/useTapGuard';
import { Screen } from '../layout/Screen';
import { SplitView } from '../layout/SplitView';
import { chooseTextVariant } from '../layout/textFit';
import { PRIMARY_ACTION_HEIGHT, useLayout } from '../layout/useLayout';
import { recorderMessages } from '../locales/recorderMessages';
import { selectOccurrence } from '../reminders/scheduleSlice';
import { useServices, useTabletSelector } from '../state/hooks';

const COUNTDOWN_TICK_MS = 250;

interface RecorderScreenProps {
  recorder: Recorder;
}

interface VideoPanelProps {
  video: ReactElement;
  /** The controls. */
  children: ReactNode;
}

export function RecorderScreen({
  recorder: { occurrenceId, phase, videoUri },
}: RecorderScreenProps): ReactElement {
  const { alerts } = useServices();
  const { metrics } = useTheme();
  const t = useMessages(recorderMessages);
  const tCommon = useMessages(commonMessages);
  const title = useTabletSelector(state => selectOccurrence(state, occurrenceId)?.title ?? '');

  return (
    <Screen>
      <View style={[styles.header, { gap: metrics.gap }]}>
        <View style={styles.fill}>
          <AppText role="heading" variant={chooseTextVariant(title, { heading: 40 })}>
            {title}
          </AppText>
          <AppText color="textMuted">{t(`${phase}Instruction`)}</AppText>
        </View>
        <Button variant="outlined" label={tCommon('cancel')} onPress={alerts.closeRecorder} />
      </View>
      {phase === 'permission' && <LoadingState />}
      {(phase === 'ready' || phase === 'recording') && (
        <CameraPanel isRecording={phase === 'recording'} />
      )}
      {videoUri && <PreviewPanel videoUri={videoUri} />}
    </Screen>
  );
}

function VideoPanel({ video, children }: VideoPanelProps): ReactElement {
  const { gap, radius } = useTheme().metrics;
  const { isPortrait } = useLayout();
  return (
    <SplitView>
      <View style={[styles.frame, { borderRadius: radius }]}>{video}</View>
      <View style={[isPortrait ? styles.portraitControls : styles.landscapeControls, { gap }]}>
        {children}
      </View>
    </SplitView>
  );
}

function CameraPanel({ isRecording }: { isRecording: boolean }): ReactElement {
  const { adapters, alerts } = useServices();
  const t = useMessages(recorderMessages);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const isGuarded = useTapGuard('camera');
  const video = (
    <adapters.videoCapture.RecorderView
      isRecording={isRecording}
      onReady={() => setIsCameraReady(true)}
      onRecorded={uri => alerts.setRecorderPhase('preview', uri)}
      onError={alerts.handleCameraFailure}
    />
  );
  return (
    <VideoPanel video={video}>
      {isRecording ? (
        <RecordingCountdown />
      ) : (
        <Button
          icon={Video}
          label={t('start')}
          textVariant="heading"
          isDisabled={isGuarded || !isCameraReady}
          onPress={() => alerts.setRecorderPhase('recording')}
          style={styles.control}
        />
      )}
    </VideoPanel>
  );
}

function RecordingCountdown(): ReactElement {
  const { clock } = useServices();
  const { colors, metrics } = useTheme();
  const t = useMessages(recorderMessages);
  const [endMs] = useState(() => clock.now() + MAX_VIDEO_DURATION_MS);
  const secondCount = useClockValue(clock, COUNTDOWN_TICK_MS, nowMs =>
    Math.max(0, Math.ceil((endMs - nowMs) / SECOND_MS))
  );
  return (
    <View style={[styles.control, styles.countdown]}>
      <CircleDot color={colors.danger} size={metrics.iconSize} />
      <AppText role="timer" variant="heading" color="danger" style={styles.digits}>
        {t('countdown', { seconds: secondCount })}
      </AppText>
    </View>
  );
}

function PreviewPanel({ videoUri }: { videoUri: string }): ReactElement {
  const { adapters, alerts } = useServices();
  const t = useMessages(recorderMessages);
  return (
    <VideoPanel video={<adapters.videoCapture.PlaybackView uri={videoUri} />}>
      <Button
        variant="outlined"
        icon={RotateCcw}
        label={t('retake')}
        textVariant="heading"
        onPress={() => alerts.setRecorderPhase('ready')}
        style={styles.control}
      />
      <Button
        icon={Send}
        label={t('send')}
        textVariant="heading"
        onPress={alerts.sendRecording}
        style={styles.control}
      />
    </VideoPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row' },
  frame: { backgroundColor: DARK_COLORS.surface, flex: 1, overflow: 'hidden' },
  portraitControls: { flexDirection: 'row', height: PRIMARY_ACTION_HEIGHT },
  landscapeControls: { justifyContent: 'center', width: '35%' },
  control: { flex: 1, maxHeight: 180 },
  countdown: { alignItems: 'center', flexDirection: 'row', gap: 12, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
