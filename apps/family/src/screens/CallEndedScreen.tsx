import type { CallOutcome, CurrentCall } from '@kinbell/client';
import { Button, commonMessages, EmptyState, useMessages } from '@kinbell/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { callMessages, callOutcomeMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

interface CallEndedScreenProps {
  call: CurrentCall;
  outcome: CallOutcome;
  seniorName: string;
}

export function CallEndedScreen({ call, outcome, seniorName }: CallEndedScreenProps): ReactElement {
  const { calls } = useServices();
  const t = useMessages(callMessages);
  const tOutcome = useMessages(callOutcomeMessages);
  const tCommon = useMessages(commonMessages);
  return (
    <>
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <EmptyState icon={PhoneOff} title={seniorName} message={tOutcome(outcome)}>
          {outcome === 'permissionDenied' && (
            <Button
              variant="outlined"
              label={t('openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </EmptyState>
      </ScrollView>
      {outcome !== 'accessRevoked' && (
        <Button
          icon={Video}
          label={t('callAgain')}
          onPress={() => calls.initiateCall(call.circleId, call.callerId)}
        />
      )}
      <Button variant="outlined" label={tCommon('close')} onPress={calls.closeCall} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
