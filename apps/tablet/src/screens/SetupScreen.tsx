import { SETUP_CHECKS } from '@kinbell/domain';
import { LoadingState, useMessages, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { selectSetupStatus } from '../device/deviceSlice';
import { PagedScrollView } from '../layout/PagedScrollView';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { setupMessages } from '../locales/setupMessages';
import { SetupCheckRow } from '../setup/SetupCheckRow';
import { SpokenTestRow } from '../setup/SpokenTestRow';
import { useTabletSelector } from '../state/hooks';

export function SetupScreen(): ReactElement {
  const { metrics } = useTheme();
  const t = useMessages(setupMessages);
  const status = useTabletSelector(selectSetupStatus);
  const failingChecks = SETUP_CHECKS.filter(check => !status?.[check]);
  const passingChecks = SETUP_CHECKS.filter(check => status?.[check]);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {status ? (
        <PagedScrollView contentStyle={{ gap: metrics.gap }}>
          {[...failingChecks, ...passingChecks].map(check => (
            <SetupCheckRow key={check} check={check} isPassing={status[check]} />
          ))}
          <SpokenTestRow />
        </PagedScrollView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
