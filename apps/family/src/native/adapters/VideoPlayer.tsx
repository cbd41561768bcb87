import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../videoPlayer';

export function VideoPlayer({ source, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source, createdPlayer => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} contentFit="contain" style={StyleSheet.absoluteFill} />;
}
