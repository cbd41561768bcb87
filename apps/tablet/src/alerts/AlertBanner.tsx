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
import { ScrollView, StyleSheet, View } from 'react-native';

import { PRIMARY_ACTION_HEIGHT, useLayout } from '../layout/useLayout';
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
    <Card role="alert" style={[styles.banner, { padding: metrics.gap }]}>
      {receipt ? <ReceiptContent receipt={receipt} /> : <RingingContent occurrence={occurrence!} />}
    </Card>
  );
}

function RingingContent({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { alerts } = useServices();
  const t = useMessages(alertMessages);
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const isGuarded = useTapGuard(occurrence.id);
  return (
    <>
      <AppText variant="label">{occurrence.title}</AppText>
      <View style={[!isPortrait && styles.row, { gap: metrics.gap }]}>
        <ScrollView
          key={occurrence.id}
          persistentScrollbar
          style={[styles.note, !isPortrait && styles.text]}
        >
          {occurrence.note && <AppText variant="caption">{occurrence.note}</AppText>}
        </ScrollView>
        <View style={[styles.row, { gap: metrics.gap }]}>
          <SnoozeButton occurrence={occurrence} isDisabled={isGuarded} />
          <Button
            icon={Check}
            label={t('done')}
            isDisabled={isGuarded}
            onPress={() => alerts.confirmAlert(occurrence.id, 'tap')}
            style={styles.doneButton}
          />
        </View>
      </View>
    </>
  );
}

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactElement {
  const { alerts } = useServices();
  const locale = useLocale();
  const t = useMessages(commonMessages);
  const { metrics } = useTheme();
  const isGuarded = useTapGuard(receipt.previous.id);
  return (
    <View style={[styles.row, { gap: metrics.gap }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8 },
  row: { alignItems: 'center', flexDirection: 'row' },
  note: { maxHeight: PRIMARY_ACTION_HEIGHT },
  text: { flex: 1 },
  doneButton: { flexGrow: 1, minHeight: PRIMARY_ACTION_HEIGHT },
});
