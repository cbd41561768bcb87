import { useMessages, useTheme } from '@kinbell/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { homeMessages } from '../locales/homeMessages';
import { IconCard } from './IconCard';
import type { Paging } from './usePaging';

interface ScrollButtonsProps {
  paging: Paging;
}

/** Renders nothing while the content fits. */
export function ScrollButtons({
  paging: { canScrollUp, canScrollDown, viewportHeight, scrollPage },
}: ScrollButtonsProps): ReactElement | null {
  const { gap, touchTarget } = useTheme().metrics;
  const t = useMessages(homeMessages);
  if (!canScrollUp && !canScrollDown) return null;

  const flexDirection = viewportHeight >= 2 * touchTarget + gap ? 'column' : 'row';
  return (
    <View style={{ flexDirection, gap, marginLeft: gap }}>
      <IconCard
        icon={ChevronUp}
        accessibilityLabel={t('scrollUp')}
        isDisabled={!canScrollUp}
        onPress={() => scrollPage(-1)}
        style={flexDirection === 'column' && styles.stackedButton}
      />
      <IconCard
        icon={ChevronDown}
        accessibilityLabel={t('scrollDown')}
        isDisabled={!canScrollDown}
        onPress={() => scrollPage(1)}
        style={flexDirection === 'column' && styles.stackedButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stackedButton: { flex: 1 },
});
