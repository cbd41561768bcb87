import { AppText, Button, useMessages, useTheme } from '@kinbell/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { homeMessages } from '../locales/homeMessages';
import { NextReminderSummary } from '../reminders/NextReminderSummary';
import { useServices } from '../state/hooks';
import { useLayout } from './useLayout';

interface ScreenHeaderProps {
  title: string;
  /** Runs before the navigator returns to Home, for example to close an overlay. */
  onHomePress?(): void;
  action?: ReactNode;
}

/** The Home button, title and next-reminder countdown at the top of a screen. */
export function ScreenHeader({ title, onHomePress, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { photoFrame } = useServices();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(homeMessages);

  function openHome(): void {
    // An overlay may have interrupted the photo frame, which would otherwise resume.
    photoFrame.closeFrame();
    onHomePress?.();
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <View style={{ gap: metrics.gap }}>
      <View style={[styles.row, { gap: metrics.gap }]}>
        <Button variant="outlined" icon={House} label={t('home')} onPress={openHome} />
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.summary, !isPortrait && styles.landscapeSummary]}>
          {!isPortrait && <NextReminderSummary />}
        </View>
        {action}
      </View>
      {isPortrait && <NextReminderSummary isSingleLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { flexShrink: 1 },
  summary: { flex: 1 },
  landscapeSummary: { minWidth: 240 },
});
