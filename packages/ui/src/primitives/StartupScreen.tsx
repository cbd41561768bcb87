import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonMessages } from '../i18n/commonMessages';
import { useMessages } from '../i18n/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface StartupScreenProps {
  hasFailed: boolean;
}

export function StartupScreen({ hasFailed }: StartupScreenProps): ReactElement {
  const { colors } = useTheme();
  const t = useMessages(commonMessages);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {hasFailed ? (
        <EmptyState
          icon={TriangleAlert}
          title={t('startupFailedTitle')}
          message={t('startupFailedBody')}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
