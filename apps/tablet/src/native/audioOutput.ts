export type SoundName = 'chime' | 'alarm';

export interface AudioOutput {
  /** Resolves when the sound ends or is stopped. `chime` lasts about 1 s and `alarm` about 6 s. */
  playSound(name: SoundName): Promise<void>;
  stopSound(): void;
  /** Raises the system's media and alarm volumes to at least `level`, from 0 to 1. */
  raiseSystemVolume(level: number): Promise<void>;
}
