import { Button } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../../../apps/family/src/layout/Dialog';
import type { TimePickerProps } from '../../../apps/family/src/native/timePicker';

export function BrowserTimePicker({
  initialTime,
  onSelect,
  onCancel,
}: TimePickerProps): ReactElement {
  const [time, setTime] = useState(initialTime);
  return (
    <Dialog title="Time" onClose={onCancel}>
      <input
        aria-label="Time"
        type="time"
        value={time}
        onChange={event => setTime(event.target.value)}
        style={{ fontSize: 24, padding: 8 }}
      />
      <Button label="OK" isDisabled={!time} onPress={() => onSelect(time)} />
    </Dialog>
  );
}
