import type { CurrentCall } from '@kinbell/client';
import { AppText, Button, EmptyState, useMessages, useTheme } from '@kinbell/ui';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { useCaller } from '../calls/useCaller';
import { useLayout } from '../layout/useLayout';
import { callMessages } from '../locales/callMessages';
import { useServices } from '../state/hooks';

interface CallScreenProps {
  call: CurrentCall;
}

export function CallScreen({ call }: CallScreenProps): ReactElement {
  const { adapters, calls } = useServices();
  const { colors, metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(callMessages);
  const { name } = useCaller(call);
  const isGuarded = useTapGuard(call.id);
  const { phase, localStreamUrl, remoteStreamUrl } = call;
  const styles = isPortrait ? portraitStyles : landscapeStyles;
  const frameStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: metrics.radius,
    borderWidth: 1,
  };

  return (
    <View style={[styles.content, { gap: metrics.gap }]}>
      <View style={[styles.remoteView, frameStyle]}>
        {phase === 'connected' && remoteStreamUrl ? (
          <adapters.CallVideo streamUrl={remoteStreamUrl} />
        ) : (
          <EmptyState icon={Video} title={t('connecting')} />
        )}
      </View>
      <View style={[styles.panel, { gap: metrics.gap }]}>
        <View role="img" aria-label={t('selfView')} style={[styles.selfView, frameStyle]}>
          {localStreamUrl && <adapters.CallVideo streamUrl={localStreamUrl} isSelfView />}
        </View>
        <View style={[styles.controls, { gap: metrics.gap }]}>
          <AppText role="heading" variant="caption" isBold numberOfLines={2} isCentered>
            {name}
          </AppText>
          <Button
            variant="danger"
            icon={PhoneOff}
            label={t('end')}
            isDisabled={isGuarded}
            onPress={calls.closeCall}
            style={{ backgroundColor: colors.dangerContainer }}
          />
        </View>
      </View>
    </View>
  );
}

const landscapeStyles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row' },
  remoteView: { flex: 1, overflow: 'hidden' },
  panel: { justifyContent: 'space-between', width: 300 },
  selfView: { flexShrink: 1, height: 210, overflow: 'hidden' },
  controls: { flexShrink: 0 },
});

const portraitStyles = StyleSheet.create({
  content: { flex: 1 },
  remoteView: { flex: 1, overflow: 'hidden' },
  panel: { flexDirection: 'row' },
  selfView: { height: 240, overflow: 'hidden', width: 180 },
  controls: { flex: 1, justifyContent: 'flex-end' },
});
