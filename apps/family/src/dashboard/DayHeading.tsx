import type { Occurrence } from '@kinbell/domain';
import { AppText, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { dashboardMessages } from '../locales/dashboardMessages';
import { preventLineBreaks } from '../time/tabletTime';

interface DayHeadingProps {
  title: string;
  /** When not empty, the heading also says how many are done. */
  occurrences?: Occurrence[];
}

export function DayHeading({ title, occurrences = [] }: DayHeadingProps): ReactElement {
  const t = useMessages(dashboardMessages);
  const total = occurrences.length;
  const doneCount = occurrences.filter(({ state }) => state === 'done').length;
  return (
    <AppText role="heading" variant="label">
      {total > 0 ? `${title} · ${preventLineBreaks(t('doneCount', { doneCount, total }))}` : title}
    </AppText>
  );
}
