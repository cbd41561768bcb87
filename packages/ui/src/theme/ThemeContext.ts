import { createContext, use } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS, type Metrics, PHONE_METRICS } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  metrics: Metrics;
}

export function createTheme(isDark: boolean, metrics: Metrics): Theme {
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, metrics };
}

export const ThemeContext = createContext(createTheme(false, PHONE_METRICS));

export function useTheme(): Theme {
  return use(ThemeContext);
}
