import { AppText, commonMessages, IconButton, useMessages } from '@kinbell/ui';
import { useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFamilyNavigation } from '../navigation/routes';

/** A header does not scroll, so the largest system text sizes would leave no room below it. */
export const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

/** A large title on a tab or root screen; a Back button and a smaller title on a pushed screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const navigation = useFamilyNavigation();
  const route = useRoute();
  const t = useMessages(commonMessages);
  const isPushed = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0]?.key !== route.key
  );

  return (
    <View style={styles.row}>
      {isPushed && (
        <View style={styles.backButton}>
          <IconButton icon={ArrowLeft} accessibilityLabel={t('back')} onPress={navigation.goBack} />
        </View>
      )}
      <AppText
        role="heading"
        variant={isPushed ? 'title' : 'display'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 56 },
  backButton: { marginLeft: -12, marginRight: -8 },
  title: { flex: 1 },
  action: { marginRight: -12 },
});
