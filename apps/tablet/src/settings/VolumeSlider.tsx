import { useTheme } from '@kinbell/ui';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const MAX_VOLUME = 100;
export const VOLUME_STEP = 10;
const THUMB_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeSliderProps {
  label: string;
  volume: number;
  onChange(volume: number): void;
}

export function clampVolume(volume: number): number {
  return Math.min(Math.max(volume, 0), MAX_VOLUME);
}

/** A slider that follows a tap or a drag, with a thumb much larger than the platform's. */
export function VolumeSlider({ label, volume, onChange }: VolumeSliderProps): ReactElement {
  const { colors, metrics } = useTheme();
  const [width, setWidth] = useState(0);
  // On Android, `locationX` changes its origin when a drag leaves the view, so moves use `pageX`.
  const originXRef = useRef(0);

  function getVolume({ nativeEvent }: GestureResponderEvent): number {
    const offsetX = nativeEvent.pageX - originXRef.current - THUMB_SIZE / 2;
    const exactVolume = (offsetX / (width - THUMB_SIZE)) * MAX_VOLUME;
    return clampVolume(Math.round(exactVolume / VOLUME_STEP) * VOLUME_STEP);
  }

  /** Returns true, which keeps the enclosing scroll view from taking over the gesture. */
  function handleGrant(event: GestureResponderEvent): boolean {
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    onChange(getVolume(event));
    return true;
  }

  function handleMove(event: GestureResponderEvent): void {
    if (getVolume(event) !== volume) onChange(getVolume(event));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_VOLUME}
      aria-valuenow={volume}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(volume + (nativeEvent.actionName === 'increment' ? VOLUME_STEP : -VOLUME_STEP))
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={[styles.slider, { height: metrics.touchTarget }]}
    >
      <View style={[styles.track, { backgroundColor: colors.primary, flexGrow: volume }]} />
      <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
      <View
        style={[styles.track, { backgroundColor: colors.border, flexGrow: MAX_VOLUME - volume }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { alignItems: 'center', flex: 1, flexDirection: 'row', pointerEvents: 'box-only' },
  track: { borderRadius: 8, height: 16 },
  thumb: { borderRadius: THUMB_SIZE / 2, height: THUMB_SIZE, width: THUMB_SIZE },
});
