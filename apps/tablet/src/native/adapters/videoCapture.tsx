import { MAX_VIDEO_BYTE_COUNT, MAX_VIDEO_DURATION_MS, SECOND_MS } from '@kinbell/domain';
import { CameraView } from 'expo-camera';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PermissionsAndroid, StyleSheet } from 'react-native';

import type { RecorderViewProps, VideoCapture } from '../videoCapture';

/** A camera that another app holds emits neither `onCameraReady` nor `onMountError`. */
const CAMERA_START_TIMEOUT_MS = 10_000;
const VIDEO_BITS_PER_SECOND = 2_500_000;

async function requestPermission(): Promise<boolean> {
  const statuses = await PermissionsAndroid.requestMultiple([
    'android.permission.CAMERA',
    'android.permission.RECORD_AUDIO',
  ]);
  return Object.values(statuses).every(status => status === 'granted');
}

function RecorderView({
  isRecording,
  onReady,
  onRecorded,
  onError,
}: RecorderViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportRecording = useEffectEvent(onRecorded);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isReady) return;
    const timerId = setTimeout(() => reportError(), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isReady]);

  useEffect(() => {
    if (!isRecording) return;
    // Unmounting ends the recording, which still settles and must not be reported.
    let isCancelled = false;
    void cameraRef.current
      ?.recordAsync({
        maxDuration: MAX_VIDEO_DURATION_MS / SECOND_MS,
        maxFileSize: MAX_VIDEO_BYTE_COUNT,
      })
      .catch(() => undefined)
      .then(recording => {
        if (isCancelled) return;
        if (recording) reportRecording(recording.uri);
        else reportError();
      });
    return () => {
      isCancelled = true;
    };
  }, [isRecording]);

  function handleCameraReady(): void {
    setIsReady(true);
    onReady();
  }

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing="front"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={handleCameraReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PlaybackView({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      // A surface view ignores the rounded clipping of its parent.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const videoCapture: VideoCapture = { requestPermission, RecorderView, PlaybackView };
