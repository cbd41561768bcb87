import { deviceReplacementSchema } from '@kinbell/domain';
import { AppText, Banner, Button, commonMessages, EmptyState, useMessages } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import Power from 'lucide-react-native/icons/power';
import { type ReactElement, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { PairingCodeField } from '../circles/PairingCodeField';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { circleMessages } from '../locales/circleMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useServices } from '../state/hooks';

/** Pairs a tablet with the open circle, whether or not it still has one. */
export function ReplaceTabletScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { api, circles } = useServices();
  const circle = useCircle();
  const t = useMessages(circleMessages);
  const tCommon = useMessages(commonMessages);
  const [hasOldTablet] = useState(circle.deviceId !== null);
  const [isPaired, setIsPaired] = useState(false);
  const form = useForm({
    schema: deviceReplacementSchema,
    initialValues: { pairingCode: '' },
    fieldMessages: { pairingCode: t('pairingCodeInvalid') },
    async onSubmit(input) {
      await api.circles.replaceDevice(circle.id, input);
      setIsPaired(true);
      await circles.syncCircles();
    },
  });
  const header = <ScreenHeader title={t(hasOldTablet ? 'replaceTablet' : 'connectTablet')} />;

  if (isPaired) {
    return (
      <Screen
        header={header}
        footer={<Button label={tCommon('close')} onPress={navigation.goBack} />}
      >
        <EmptyState icon={Check} title={t('pairedTitle')} message={t('pairedHint')} />
        {hasOldTablet && (
          <Banner
            tone="warning"
            icon={Power}
            title={t('switchOffTitle')}
            message={t('switchOffReason')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<SubmitButton form={form} label={t('connect')} />}>
      <AppText color="textMuted">
        {t('replacementInstruction', { name: circle.seniorName })}
      </AppText>
      <PairingCodeField {...form.getFieldProps('pairingCode')} />
      {hasOldTablet && <Banner tone="warning" icon={Power} message={t('replacementWarning')} />}
    </Screen>
  );
}
