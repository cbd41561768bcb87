import { selectIsOffline } from '@kinbell/client';
import { LOCALE_NAMES, LOCALES } from '@kinbell/domain';
import {
  AppText,
  Banner,
  Card,
  ChoiceGroup,
  LoadingState,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { selectPairingCode, settingsChanged } from '../device/deviceSlice';
import { Face } from '../face/Face';
import { Screen } from '../layout/Screen';
import { SplitView } from '../layout/SplitView';
import { useLayout } from '../layout/useLayout';
import { pairingMessages } from '../locales/pairingMessages';
import { useTabletSelector } from '../state/hooks';

export function PairingScreen(): ReactElement {
  const dispatch = useDispatch();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const locale = useLocale();
  const t = useMessages(pairingMessages);
  const isOffline = useTabletSelector(selectIsOffline);

  return (
    <Screen>
      <SplitView>
        <Face expression={isOffline ? 'concerned' : 'happy'} style={styles.face} />
        <View style={[styles.details, { gap: metrics.gap }]}>
          <AppText role="heading" variant="title" isCentered={isPortrait}>
            {t('title')}
          </AppText>
          <AppText color="textMuted" isCentered={isPortrait}>
            {t('instruction')}
          </AppText>
          {isOffline ? (
            <Banner
              tone="warning"
              icon={WifiOff}
              title={t('offlineTitle')}
              message={t('offlineHint')}
            />
          ) : (
            <PairingCode />
          )}
        </View>
      </SplitView>
      <ChoiceGroup
        accessibilityLabel={t('language')}
        options={LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] }))}
        value={locale}
        onChange={value => dispatch(settingsChanged({ locale: value }))}
      />
    </Screen>
  );
}

function PairingCode(): ReactElement {
  const t = useMessages(pairingMessages);
  const code = useTabletSelector(selectPairingCode);
  return (
    <Card>
      {code ? (
        <AppText variant="display" color="primary" isCentered style={styles.code}>
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </AppText>
      ) : (
        <LoadingState />
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {t('renewal')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  details: { flex: 2, justifyContent: 'center' },
  code: { fontSize: 112, fontVariant: ['tabular-nums'], lineHeight: 136 },
});
