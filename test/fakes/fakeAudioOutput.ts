import type { AudioOutput, SoundName } from '../../apps/tablet/src/native/audioOutput';

export class FakeAudioOutput implements AudioOutput {
  readonly playedSounds: SoundName[] = [];
  systemVolume = 1;

  async playSound(name: SoundName) {
    this.playedSounds.push(name);
  }

  stopSound() {}

  async raiseSystemVolume(level: number) {
    this.systemVolume = Math.max(this.systemVolume, level);
  }
}
