import { type Clock, type DeviceSettings, MINUTE_MS } from '@kinbell/domain';
import {
  COMPACT_TABLET_METRICS,
  createTheme,
  type Metrics,
  PORTRAIT_TABLET_METRICS,
  TABLET_METRICS,
  ThemeContext,
  useClockValue,
} from '@kinbell/ui';
import { DateTime } from 'luxon';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useLayout } from './useLayout';

const TEXT_SCALES = { L: 1, XL: 1.2 };
const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

interface TabletThemeProps {
  clock: Clock;
  timezone: string;
  textSize: DeviceSettings['textSize'];
  children: ReactNode;
}

function scaleFontSizes(metrics: Metrics, scale: number): Metrics {
  const entries = Object.entries(metrics.fontSizes).map(([variant, size]) => [
    variant,
    Math.round(size * scale),
  ]);
  return { ...metrics, fontSizes: Object.fromEntries(entries) };
}

export function TabletTheme({
  clock,
  timezone,
  textSize,
  children,
}: TabletThemeProps): ReactElement {
  const { isCompact, isPortrait } = useLayout();
  const isNight = useClockValue(clock, MINUTE_MS, nowMs => {
    const { hour } = DateTime.fromMillis(nowMs, { zone: timezone });
    return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  });
  const theme = useMemo(() => {
    const regularMetrics = isPortrait ? PORTRAIT_TABLET_METRICS : TABLET_METRICS;
    const metrics = isCompact ? COMPACT_TABLET_METRICS : regularMetrics;
    return createTheme(isNight, scaleFontSizes(metrics, TEXT_SCALES[textSize]));
  }, [isCompact, isNight, isPortrait, textSize]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
