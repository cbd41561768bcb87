import type { CurrentCall } from '@kinbell/client';
import { AppText, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectIsAlertOpen } from '../alerts/alertController';
import { chooseTextVariant } from '../layout/textFit';
import { useLayout } from '../layout/useLayout';
import { useTabletSelector } from '../state/hooks';
import { CallerPhoto } from './CallerPhoto';
import { useCaller } from './useCaller';

const PHOTO_SIZE = 300;
const PHOTO_SIZE_BELOW_BANNER = 120;

interface CallerSummaryProps {
  call: CurrentCall;
  message: string;
}

/** The caller's photo and name above `message`. It shrinks to make room for the alert banner. */
export function CallerSummary({ call, message }: CallerSummaryProps): ReactElement {
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const { member, name } = useCaller(call);
  const hasBanner = useTabletSelector(selectIsAlertOpen);
  const nameVariant = chooseTextVariant(name, { display: 24, title: 40, heading: 80 });
  return (
    <View style={[styles.summary, !isPortrait && styles.row, { gap: metrics.padding * 1.5 }]}>
      {member && (
        <CallerPhoto member={member} size={hasBanner ? PHOTO_SIZE_BELOW_BANNER : PHOTO_SIZE} />
      )}
      <View aria-live="polite" style={styles.text}>
        <AppText
          role="heading"
          variant={hasBanner ? 'heading' : nameVariant}
          numberOfLines={hasBanner ? 1 : 3}
          isCentered={isPortrait}
        >
          {name}
        </AppText>
        <AppText
          variant={hasBanner ? 'body' : 'heading'}
          color="textMuted"
          isBold={false}
          isCentered={isPortrait}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
