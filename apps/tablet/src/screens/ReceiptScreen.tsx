import { AppText, Button, useLocale, useMessages, useTheme } from '@kinbell/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Receipt } from '../alerts/alertSlice';
import { getReceiptText } from '../alerts/alertSpeech';
import { UndoButton } from '../alerts/UndoButton';
import { useTapGuard } from '../alerts/useTapGuard';
import { Face } from '../face/Face';
import { Screen } from '../layout/Screen';
import { chooseTextVariant } from '../layout/textFit';
import { alertMessages } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import { useServices, useTabletSelector } from '../state/hooks';

interface ReceiptScreenProps {
  receipt: Receipt;
}

export function ReceiptScreen({ receipt }: ReceiptScreenProps): ReactElement {
  const { alerts } = useServices();
  const { metrics } = useTheme();
  const locale = useLocale();
  const t = useMessages(alertMessages);
  const hasNextAlert = useTabletSelector(selectRingingOccurrences).length > 0;
  const isGuarded = useTapGuard(receipt.previous.id);
  const text = getReceiptText(receipt, locale);
  const isSnooze = receipt.kind === 'snooze';
  const confirmationExpression = receipt.status === 'unsaved' ? 'concerned' : 'happy';

  return (
    <Screen>
      <Face expression={isSnooze ? 'idle' : confirmationExpression} style={styles.fill} />
      <AppText
        role="alert"
        variant={chooseTextVariant(text, { title: 80, heading: Infinity })}
        isCentered
      >
        {text}
      </AppText>
      <View style={[styles.actions, { gap: metrics.gap, marginTop: metrics.gap }]}>
        <UndoButton receipt={receipt} isDisabled={isGuarded} style={styles.fill} />
        <Button
          icon={hasNextAlert ? ArrowRight : undefined}
          label={t(hasNextAlert ? 'nextAlert' : 'dismiss')}
          isDisabled={isGuarded}
          onPress={alerts.closeReceipt}
          style={styles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row' },
});
