import type { Occurrence } from '@kinbell/domain';
import { AppText, Button, Card, useLocale, useMessages, useTheme } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedScrollView } from '../layout/PagedScrollView';
import { countColumns } from '../layout/textFit';
import { PRIMARY_ACTION_HEIGHT, useLayout } from '../layout/useLayout';
import { alertMessages } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import { useServices, useTabletSelector } from '../state/hooks';
import { type Receipt, selectReceipt } from './alertSlice';
import { getReceiptText } from './alertSpeech';
import { SnoozeButton } from './SnoozeButton';
import { UndoButton } from './UndoButton';
import { useTapGuard } from './useTapGuard';

const MAX_COLUMN_COUNT_WITH_BUTTON_ROW = 50;
/** The height of Later above Done. */
const MAX_TEXT_HEIGHT = 226;

/** The alert's form during a call. Renders nothing while no alert is open. */
export function AlertBanner(): ReactElement | null {
  const { metrics } = useTheme();
  const receipt = useTabletSelector(selectReceipt);
  const [occurrence] = useTabletSelector(selectRingingOccurrences);
  if (receipt ? receipt.status === 'saving' : !occurrence) return null;
  return (
    <Card role="alert" style={{ padding: metrics.gap }}>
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
  const { id, title, note } = occurrence;
  const isTextLong = countColumns(title + (note ?? '')) > MAX_COLUMN_COUNT_WITH_BUTTON_ROW;
  return (
    <View style={[!isPortrait && styles.row, { gap: metrics.gap }]}>
      <PagedScrollView key={id} style={[styles.details, !isPortrait && styles.fill]}>
        <AppText variant="label">{title}</AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
      </PagedScrollView>
      <View style={[(isPortrait || !isTextLong) && styles.row, { gap: metrics.gap }]}>
        <SnoozeButton occurrence={occurrence} isDisabled={isGuarded} />
        <Button
          icon={Check}
          label={t('done')}
          isDisabled={isGuarded}
          onPress={() => alerts.confirmAlert(id, 'tap')}
          style={[styles.doneButton, isPortrait && styles.fill]}
        />
      </View>
    </View>
  );
}

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactElement {
  const locale = useLocale();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const isGuarded = useTapGuard(receipt.previous.id);
  return (
    <View style={[!isPortrait && styles.row, { gap: metrics.gap }]}>
      <UndoButton receipt={receipt} isDisabled={isGuarded} />
      <AppText style={!isPortrait && styles.fill}>{getReceiptText(receipt, locale)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  details: { maxHeight: MAX_TEXT_HEIGHT },
  fill: { flex: 1 },
  doneButton: { minHeight: PRIMARY_ACTION_HEIGHT },
});
