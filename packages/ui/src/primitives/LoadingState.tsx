import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonMessages } from '../i18n/commonMessages';
import { useMessages } from '../i18n/LocaleContext';
import { useTheme } from '../theme/ThemeContext';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const t = useMessages(commonMessages);
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      size="large"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 32 },
});
