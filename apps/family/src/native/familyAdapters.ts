import type { PlatformAdapters } from '@kinbell/native';

import type { TimePicker } from './timePicker';

/** The dependencies that the family app receives from its entry point. */
export interface FamilyAdapters extends PlatformAdapters {
  TimePicker: TimePicker;
}
