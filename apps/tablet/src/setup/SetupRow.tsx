import { AppText } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';

import { StatusCard } from '../layout/StatusCard';

interface SetupRowProps {
  title: string;
  description: string;
  status: ReactNode;
  action: ReactNode;
}

export function SetupRow({ title, description, status, action }: SetupRowProps): ReactElement {
  return (
    <StatusCard header={<AppText variant="label">{title}</AppText>} status={status} action={action}>
      <AppText variant="caption" color="textMuted">
        {description}
      </AppText>
    </StatusCard>
  );
}
