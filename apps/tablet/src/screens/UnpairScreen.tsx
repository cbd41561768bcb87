import { getErrorCode } from '@kinbell/client';
import { AppText, Banner, Button, useMessages, useTheme } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { PagedScrollView } from '../layout/PagedScrollView';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { settingsMessages } from '../locales/settingsMessages';
import { useTabletNavigation } from '../navigation/routes';
import { flushConfirmations, unpairTablet } from '../pairing/unpairing';
import { useServices } from '../state/hooks';

export function UnpairScreen(): ReactElement {
  const navigation = useTabletNavigation();
  const services = useServices();
  const { metrics } = useTheme();
  const t = useMessages(settingsMessages);
  const [isBusy, setIsBusy] = useState(false);
  const [warnedUnsentCount, setWarnedUnsentCount] = useState(0);
  const [failure, setFailure] = useState<'unpairOffline' | 'unpairFailed' | null>(null);
  const confirmKey = warnedUnsentCount > 0 ? 'unpairAnyway' : 'confirmUnpair';
  const isGuarded = useTapGuard(confirmKey);

  async function handleUnpair(): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    try {
      const unsentCount = await flushConfirmations(services.reminders);
      setWarnedUnsentCount(unsentCount);
      // Leaving the screen during a slow upload cancels the unpairing.
      if (unsentCount <= warnedUnsentCount && navigation.isFocused()) await unpairTablet(services);
    } catch (error) {
      services.logError('Unpairing failed', error);
      setFailure(getErrorCode(error) === 'network' ? 'unpairOffline' : 'unpairFailed');
    }
    setIsBusy(false);
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedScrollView style={styles.fill} contentStyle={[styles.content, { gap: metrics.gap }]}>
        <AppText role="heading" variant="title">
          {t('unpairQuestion')}
        </AppText>
        <AppText>{t('unpairOutcome')}</AppText>
        {failure && <Banner tone="danger" icon={TriangleAlert} message={t(failure)} />}
        {!failure && warnedUnsentCount > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={t('unsentWarning', { count: warnedUnsentCount })}
          />
        )}
      </PagedScrollView>
      <View style={[styles.actions, { gap: metrics.gap }]}>
        <Button label={t('keepPaired')} onPress={navigation.goBack} style={styles.fill} />
        <Button
          variant="danger"
          label={t(confirmKey)}
          isDisabled={isGuarded}
          isBusy={isBusy}
          onPress={handleUnpair}
          style={styles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row' },
  fill: { flex: 1 },
});
