import { formatTime, type Occurrence } from '@kinbell/domain';
import { AppText, Badge, Button, useLocale, useMessages, useTheme } from '@kinbell/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertDetails } from '../alerts/AlertDetails';
import { selectBatchSize, selectIsCameraUnavailable } from '../alerts/alertSlice';
import { SnoozeButton } from '../alerts/SnoozeButton';
import { useTapGuard } from '../alerts/useTapGuard';
import { selectTimezone } from '../device/deviceSlice';
import { Screen } from '../layout/Screen';
import { PRIMARY_ACTION_HEIGHT, useLayout } from '../layout/useLayout';
import { alertMessages } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import { useServices, useTabletSelector } from '../state/hooks';

interface AlertScreenProps {
  occurrence: Occurrence;
}

export function AlertScreen({ occurrence }: AlertScreenProps): ReactElement {
  const { alerts } = useServices();
  const { colors, metrics } = useTheme();
  const { isCompact, isPortrait } = useLayout();
  const locale = useLocale();
  const t = useMessages(alertMessages);
  const timezone = useTabletSelector(selectTimezone);
  const isCameraUnavailable = useTabletSelector(selectIsCameraUnavailable);
  const batchSize = useTabletSelector(selectBatchSize);
  const position = batchSize - useTabletSelector(selectRingingOccurrences).length + 1;
  const isGuarded = useTapGuard(occurrence.id);
  const { id, dueAt } = occurrence;

  return (
    <Screen>
      <View style={styles.header}>
        <BellRing color={colors.text} size={metrics.iconSize} />
        <AppText variant="heading" style={styles.fill}>
          {formatTime(dueAt, timezone, locale)}
        </AppText>
        {batchSize > 1 && (
          <AppText color="textMuted">{t('position', { position, total: batchSize })}</AppText>
        )}
      </View>

      <AlertDetails occurrence={occurrence} />

      <Button
        icon={Check}
        label={t('done')}
        textVariant="title"
        isDisabled={isGuarded}
        onPress={() => alerts.confirmAlert(id, 'tap')}
        style={{ minHeight: isCompact ? PRIMARY_ACTION_HEIGHT : 148 }}
      />
      <View style={{ flexDirection: isPortrait ? 'column' : 'row', gap: metrics.gap }}>
        {isCameraUnavailable ? (
          <Badge
            tone="warning"
            icon={VideoOff}
            label={t('cameraUnavailable')}
            style={!isPortrait && styles.cameraBadge}
          />
        ) : (
          <Button
            variant="outlined"
            icon={Video}
            label={t('recordVideo')}
            isDisabled={isGuarded}
            onPress={() => alerts.openRecorder(id)}
            style={!isPortrait && styles.fill}
          />
        )}
        <SnoozeButton
          occurrence={occurrence}
          isDisabled={isGuarded}
          style={!isPortrait && styles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  cameraBadge: { width: '60%' },
});
