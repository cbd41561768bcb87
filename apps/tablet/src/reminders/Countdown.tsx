import { formatCountdown, SECOND_MS } from '@kinbell/domain';
import { AppText, type TextVariant, useClockValue, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { homeMessages } from '../locales/homeMessages';
import { useCore } from '../state/hooks';

interface CountdownProps {
  targetMs: number;
  variant: TextVariant;
  style?: StyleProp<TextStyle>;
}

/** Subscribes to the clock itself, so that each second re-renders only this text. */
export function Countdown({ targetMs, variant, style }: CountdownProps): ReactElement {
  const { clock } = useCore();
  const t = useMessages(homeMessages);
  const text = useClockValue(clock, SECOND_MS, nowMs =>
    targetMs > nowMs ? formatCountdown(targetMs - nowMs) : t('now')
  );
  return (
    <AppText role="timer" variant={variant} color="primary" style={[styles.digits, style]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
