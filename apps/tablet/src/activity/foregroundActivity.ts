import { selectIsForeground } from '../device/deviceSlice';
import type { TabletState } from '../state/store';
import { type Activity, selectCurrentActivity } from './activitySlice';

/** The activity that may speak and listen: the current one, or null in the background. */
export function selectForegroundActivity(state: TabletState): Activity | null {
  return selectIsForeground(state) ? selectCurrentActivity(state) : null;
}
