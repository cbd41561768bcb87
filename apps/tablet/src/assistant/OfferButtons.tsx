import { Button, useMessages, useTheme } from '@kinbell/ui';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIMARY_ACTION_HEIGHT } from '../layout/useLayout';
import { assistantMessages } from '../locales/assistantMessages';
import { useCore } from '../state/hooks';
import { offerAnswered } from './dialogSlice';

interface OfferButtonsProps {
  isDisabled: boolean;
}

export function OfferButtons({ isDisabled }: OfferButtonsProps): ReactElement {
  const { store } = useCore();
  const { metrics } = useTheme();
  const t = useMessages(assistantMessages);
  const commonProps = { textVariant: 'title', isDisabled, style: styles.button } as const;
  return (
    <View style={[styles.row, { gap: metrics.gap }]}>
      <Button
        icon={Phone}
        label={t('yes')}
        onPress={() => store.dispatch(offerAnswered('yes'))}
        {...commonProps}
      />
      <Button
        variant="outlined"
        icon={X}
        label={t('no')}
        onPress={() => store.dispatch(offerAnswered('no'))}
        {...commonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, minHeight: PRIMARY_ACTION_HEIGHT },
});
