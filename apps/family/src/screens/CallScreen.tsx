import type { CurrentCall } from '@kinbell/client';
import { AppText, Button, Card, EmptyState, useMessages, useTheme } from '@kinbell/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Letterbox } from '../layout/Letterbox';
import { callMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

interface CallScreenProps {
  call: CurrentCall;
  seniorName: string;
}

export function CallScreen({ call, seniorName }: CallScreenProps): ReactElement {
  const { adapters, calls } = useServices();
  const { colors } = useTheme();
  const t = useMessages(callMessages);
  const { phase, localStreamUrl, remoteStreamUrl } = call;
  return (
    <>
      <AppText role="heading" variant="title" numberOfLines={2} isCentered>
        {seniorName}
      </AppText>
      <Card aria-live="polite" style={styles.remoteView}>
        {phase === 'connected' && remoteStreamUrl ? (
          <Letterbox>
            <adapters.CallVideo streamUrl={remoteStreamUrl} />
          </Letterbox>
        ) : (
          <EmptyState icon={Video} title={t(phase === 'connecting' ? 'connecting' : 'calling')} />
        )}
        {localStreamUrl && (
          <Card role="img" aria-label={t('selfView')} style={styles.selfView}>
            <adapters.CallVideo streamUrl={localStreamUrl} isSelfView />
          </Card>
        )}
      </Card>
      <Button
        variant="danger"
        icon={PhoneOff}
        label={t('end')}
        onPress={calls.closeCall}
        style={[styles.endButton, { backgroundColor: colors.dangerContainer }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  remoteView: { flex: 1, overflow: 'hidden', padding: 0 },
  selfView: {
    bottom: 8,
    height: 120,
    overflow: 'hidden',
    padding: 0,
    position: 'absolute',
    right: 8,
    width: 90,
  },
  endButton: { minHeight: 56 },
});
