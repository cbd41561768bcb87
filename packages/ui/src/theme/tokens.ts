export const LIGHT_COLORS = {
  background: '#F4F7F5',
  surface: '#FFFFFF',
  border: '#CFDAD6',
  text: '#12211E',
  textMuted: '#3E524E',
  primary: '#065646',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3EA',
  warning: '#6B3F00',
  warningContainer: '#FDEFCB',
  danger: '#8F1D1D',
  dangerContainer: '#FDE9E7',
  scrim: '#000000B3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0D1514',
  surface: '#172321',
  border: '#31433F',
  text: '#F0F7F4',
  textMuted: '#B3C5C1',
  primary: '#5FE0B7',
  onPrimary: '#05241C',
  primaryContainer: '#12362D',
  warning: '#F7CE6B',
  warningContainer: '#3A2C0B',
  danger: '#FFB4AB',
  dangerContainer: '#451714',
  scrim: '#000000B3',
};

export type Tone = 'primary' | 'warning' | 'danger';

export const FONT_FAMILIES = { regular: 'Inter_500Medium', bold: 'Inter_700Bold' };

export const PRESSED_OPACITY = 0.7;

export type TextVariant = 'display' | 'title' | 'heading' | 'label' | 'body' | 'caption';

export interface Metrics {
  fontSizes: Record<TextVariant, number>;
  /** The tablet has its own text size setting, so only the phone follows the system's. */
  allowsFontScaling: boolean;
  touchTarget: number;
  iconSize: number;
  radius: number;
  gap: number;
  padding: number;
}

export const PHONE_METRICS: Metrics = {
  fontSizes: { display: 30, title: 21, heading: 18, label: 17, body: 17, caption: 14 },
  allowsFontScaling: true,
  touchTarget: 48,
  iconSize: 22,
  radius: 14,
  gap: 12,
  padding: 16,
};

export const TABLET_METRICS: Metrics = {
  fontSizes: { display: 80, title: 56, heading: 40, label: 34, body: 32, caption: 28 },
  allowsFontScaling: false,
  touchTarget: 88,
  iconSize: 44,
  radius: 24,
  gap: 24,
  padding: 32,
};

export const PORTRAIT_TABLET_METRICS: Metrics = { ...TABLET_METRICS, gap: 16, padding: 24 };

export const COMPACT_TABLET_METRICS: Metrics = {
  ...TABLET_METRICS,
  fontSizes: { display: 56, title: 40, heading: 32, label: 28, body: 28, caption: 28 },
  iconSize: 36,
  radius: 20,
  gap: 12,
  padding: 16,
};
