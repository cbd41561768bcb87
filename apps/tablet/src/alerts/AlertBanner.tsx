import type { Occurrence } from '@kinbell/domain';
import {
  AppText,
  Button,
  Card,
  commonMessages,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIMARY_ACTION_HEIGHT } from '../layout/useLayout';
import { alertMessages } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import { useServices, useTabletSelector } from '../state/hooks';
import { type Receipt, selectReceipt } from './alertSlice';
import { getReceiptText } from './alertSpeech';
import { SnoozeButton } from './SnoozeButton';
import { useTapGuard } from './useTapGuard';

/** The alert's form during a call. Renders nothing while no alert is open. */
export function AlertBanner(): ReactElement | null {
  const { metrics } = useTheme();
  const receipt = useTabletSelector(selectReceipt);
  const [occurrence] = useTabletSelector(selectRingingOccurrences);
  if (receipt ? receipt.status === 'saving' : !occurrence) return null;
  return (
    <Card role="alert" style={[styles.banner, { gap: metrics.gap, padding: metrics.gap }]}>
      {receipt ? <ReceiptContent receipt={receipt} /> : <RingingContent occurrence={occurrence!} />}
    </Card>
  );
}

function RingingContent({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { alerts } = useServices();
  const t = useMessages(alertMessages);
  const isGuarded = useTapGuard(occurrence.id);
  return (
    <>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {occurrence.title}
        </AppText>
        {occurrence.note && <AppText numberOfLines={2}>{occurrence.note}</AppText>}
      </View>
      <SnoozeButton occurrence={occurrence} isDisabled={isGuarded} />
      <Button
        icon={Check}
        label={t('done')}
        isDisabled={isGuarded}
        onPress={() => alerts.confirmAlert(occurrence.id, 'tap')}
        style={styles.doneButton}
      />
    </>
  );
}

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactElement {
  const { alerts } = useServices();
  const locale = useLocale();
  const t = useMessages(commonMessages);
  const isGuarded = useTapGuard(receipt.previous.id);
  return (
    <>
      {receipt.kind !== 'snooze' && (
        <Button
          variant="outlined"
          icon={Undo2}
          label={t('undo')}
          isDisabled={isGuarded}
          onPress={alerts.undoReceipt}
        />
      )}
      <AppText style={styles.text}>{getReceiptText(receipt, locale)}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
  doneButton: { minHeight: PRIMARY_ACTION_HEIGHT },
});
