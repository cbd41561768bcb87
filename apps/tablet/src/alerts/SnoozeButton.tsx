import { canSnooze, type Occurrence, SECOND_MS } from '@kinbell/domain';
import { Button, useClockValue, useMessages } from '@kinbell/ui';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { alertMessages } from '../locales/alertMessages';
import { useServices } from '../state/hooks';

interface SnoozeButtonProps {
  occurrence: Occurrence;
  isDisabled: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing once `occurrence` can no longer be snoozed. */
export function SnoozeButton({
  occurrence,
  isDisabled,
  style,
}: SnoozeButtonProps): ReactElement | null {
  const { alerts, clock } = useServices();
  const t = useMessages(alertMessages);
  const isOffered = useClockValue(clock, SECOND_MS, nowMs => canSnooze(occurrence, nowMs));
  if (!isOffered) return null;
  return (
    <Button
      variant="outlined"
      icon={Clock}
      label={t('later')}
      isDisabled={isDisabled}
      onPress={() => alerts.snoozeAlert(occurrence.id)}
      style={style}
    />
  );
}
