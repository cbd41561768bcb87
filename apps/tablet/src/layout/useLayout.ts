import { useWindowDimensions } from 'react-native';

/** The minimum height of Done and Answer. */
export const PRIMARY_ACTION_HEIGHT = 126;

export interface Layout {
  isPortrait: boolean;
  /** True below 1200×740 dp, as on a 7 or 8 inch tablet. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = Math.max(width, height) < 1200 || Math.min(width, height) < 740;
  return { isPortrait: height > width, isCompact };
}
