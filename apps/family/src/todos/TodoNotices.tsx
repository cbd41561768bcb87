import { selectFirstTodoRejection, selectLatestTodoDeletion } from '@kinbell/client';
import {
  AppText,
  Banner,
  Button,
  Card,
  commonMessages,
  errorMessages,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { BannerButton } from '../layout/BannerButton';
import { todoMessages } from '../locales/todoMessages';
import { useFamilySelector, useServices } from '../state/hooks';

/** Reports a rolled-back change and offers Undo. It sits below the list, so no row moves. */
export function TodoNotices(): ReactElement | null {
  const { todos } = useServices();
  const circleId = useCircle().id;
  const { colors } = useTheme();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const tError = useMessages(errorMessages);
  const rejection = useFamilySelector(state => selectFirstTodoRejection(state, circleId));
  const deletion = useFamilySelector(state => selectLatestTodoDeletion(state, circleId));
  if (!rejection && !deletion) return null;

  return (
    <View style={styles.notices}>
      {rejection && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('rejected', { text: rejection.text })}
          message={tError(rejection.errorCode)}
        >
          <BannerButton
            tone="danger"
            label={tCommon('close')}
            onPress={() => todos.dismissRejection(rejection.id)}
          />
        </Banner>
      )}
      {deletion && (
        <Card
          aria-live="polite"
          style={[styles.undoBar, { backgroundColor: colors.primaryContainer }]}
        >
          <AppText numberOfLines={2} style={styles.undoText}>
            {t('deleted', { text: deletion.text })}
          </AppText>
          <Button
            variant="text"
            label={tCommon('undo')}
            onPress={() => todos.undoDeletion(deletion)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  undoBar: { alignItems: 'center', flexDirection: 'row', padding: 4, paddingLeft: 14 },
  undoText: { flex: 1 },
});
