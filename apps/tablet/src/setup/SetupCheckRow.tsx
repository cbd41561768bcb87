import type { SetupCheck } from '@kinbell/domain';
import { Badge, Button, useMessages } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';

import { setupMessages } from '../locales/setupMessages';
import { useServices } from '../state/hooks';
import { SetupRow } from './SetupRow';

interface SetupCheckRowProps {
  check: SetupCheck;
  isPassing: boolean;
}

export function SetupCheckRow({ check, isPassing }: SetupCheckRowProps): ReactElement {
  const { setup, logError } = useServices();
  const t = useMessages(setupMessages);
  const [hasFixFailed, setHasFixFailed] = useState(false);

  function fixCheck(): void {
    setup.fixCheck(check).catch((error: unknown) => {
      logError(`Fixing setup check ${check} failed`, error);
      setHasFixFailed(true);
    });
  }

  return (
    <SetupRow
      title={t(check)}
      description={t(hasFixFailed && !isPassing ? 'fixFailed' : `${check}Hint`)}
      status={
        isPassing ? (
          <Badge tone="primary" icon={Check} label={t('ready')} />
        ) : (
          <Badge tone="danger" icon={CircleAlert} label={t('notReady')} />
        )
      }
      action={
        !isPassing && (
          <Button
            label={t('fix')}
            accessibilityLabel={`${t('fix')}: ${t(check)}`}
            onPress={fixCheck}
          />
        )
      }
    />
  );
}
