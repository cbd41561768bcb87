import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** `HH:mm`. */
  initialTime: string;
  onSelect(time: string): void;
  onCancel(): void;
}

/** A dialog that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
