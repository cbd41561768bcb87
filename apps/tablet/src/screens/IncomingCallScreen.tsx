import type { CurrentCall } from '@kinbell/client';
import { Button, useMessages, useTheme } from '@kinbell/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { CallerSummary } from '../calls/CallerSummary';
import { PRIMARY_ACTION_HEIGHT } from '../layout/useLayout';
import { callMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

interface IncomingCallScreenProps {
  call: CurrentCall;
}

export function IncomingCallScreen({ call }: IncomingCallScreenProps): ReactElement {
  const { calls } = useServices();
  const { metrics } = useTheme();
  const t = useMessages(callMessages);
  const isGuarded = useTapGuard(call.id);
  return (
    <>
      <CallerSummary call={call} message={t('incoming')} />
      <View style={[styles.actions, { gap: metrics.padding }]}>
        <Button
          variant="danger"
          textVariant="caption"
          icon={PhoneOff}
          label={t('decline')}
          isDisabled={isGuarded}
          onPress={calls.closeCall}
        />
        <Button
          textVariant="title"
          icon={Video}
          label={t('answer')}
          isDisabled={isGuarded}
          onPress={calls.answerCall}
          style={styles.answerButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
  },
  answerButton: { flexBasis: 560, flexGrow: 1, minHeight: PRIMARY_ACTION_HEIGHT },
});
