import { Button, useMessages } from '@kinbell/ui';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { selectIsSetupIncomplete } from '../device/deviceSlice';
import { setupMessages } from '../locales/setupMessages';
import { useTabletNavigation } from '../navigation/routes';
import { useTabletSelector } from '../state/hooks';

/** Renders nothing while every setup check passes. */
export function FinishSetupButton(): ReactElement | null {
  const navigation = useTabletNavigation();
  const t = useMessages(setupMessages);
  const isSetupIncomplete = useTabletSelector(selectIsSetupIncomplete);
  if (!isSetupIncomplete) return null;
  return (
    <Button
      variant="danger"
      textVariant="caption"
      icon={Wrench}
      label={t('finishSetup')}
      onPress={() => navigation.navigate('Setup')}
    />
  );
}
