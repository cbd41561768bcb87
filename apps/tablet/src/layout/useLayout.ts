import { useWindowDimensions } from 'react-native';

/** The minimum height of Done and Answer. */
export const PRIMARY_ACTION_HEIGHT = 126;

export interface Layout {
  isPortrait: boolean;
  /** True on a 7 or 8 inch tablet. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { isPortrait: height > width, isCompact: Math.min(width, height) < 700 };
}
