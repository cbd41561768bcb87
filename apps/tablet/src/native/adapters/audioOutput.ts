import type { PlatformAdapters } from '@kinbell/native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getVolume, setVolume, type VolumeResult } from 'react-native-volume-manager';

import type { AudioOutput, SoundName } from '../audioOutput';

/** Android also reports the alarm stream, which the library's type omits. */
type SystemVolumes = VolumeResult & { alarm: number };

async function raiseSystemVolume(level: number): Promise<void> {
  const volumes = (await getVolume()) as SystemVolumes;
  if (volumes.volume < level) await setVolume(level, { type: 'music' });
  if (volumes.alarm < level) await setVolume(level, { type: 'alarm' });
}

export function createAudioOutput({ logError }: PlatformAdapters): AudioOutput {
  let stopCurrentSound: (() => void) | undefined;

  // Set once: each call also resets Android's audio mode, which would disturb a video call.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(error =>
    logError('Setting the audio mode failed', error)
  );

  function stopSound(): void {
    stopCurrentSound?.();
    stopCurrentSound = undefined;
  }

  function playSound(name: SoundName): Promise<void> {
    return new Promise((resolve, reject) => {
      stopSound();
      // A URI without a scheme names a file in res/raw, which the alarm channel also plays from.
      const player = createAudioPlayer({ uri: name });
      const subscription = player.addListener('playbackStatusUpdate', status => {
        if (status.error) reject(new Error(status.error));
        if (status.error || status.didJustFinish) stopSound();
      });
      stopCurrentSound = () => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
        resolve();
      };
      player.play();
    });
  }

  return { playSound, stopSound, raiseSystemVolume };
}
