import { AppText, Button, Card, commonMessages, useMessages, useTheme } from '@kinbell/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { DialogFace } from '../assistant/DialogFace';
import { selectDialog } from '../assistant/dialogSlice';
import { OfferButtons } from '../assistant/OfferButtons';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useLayout } from '../layout/useLayout';
import { assistantMessages } from '../locales/assistantMessages';
import { useTabletSelector } from '../state/hooks';

interface ConversationScreenProps {
  onClose(): void;
}

export function ConversationScreen({ onClose }: ConversationScreenProps): ReactElement {
  const { metrics } = useTheme();
  const { isCompact, isPortrait } = useLayout();
  const t = useMessages(assistantMessages);
  const tCommon = useMessages(commonMessages);
  const { userText, assistantText, offer } = useTabletSelector(selectDialog);
  const isOfferOpen = offer === 'open';
  const isGuarded = useTapGuard(isOfferOpen ? 'offerButtons' : 'closeButton');

  return (
    <Screen>
      <ScreenHeader title={t('title')} onHomePress={onClose} />
      <View
        style={[styles.main, { flexDirection: isPortrait ? 'column' : 'row', gap: metrics.gap }]}
      >
        <DialogFace style={styles.face} />
        <Card style={[styles.captions, { flex: isPortrait ? 1 : 2, gap: metrics.gap }]}>
          {userText ? (
            <AppText color="textMuted" numberOfLines={isCompact && isOfferOpen ? 1 : 2}>
              {t('userCaption', { text: userText })}
            </AppText>
          ) : null}
          <ScrollView key={assistantText} persistentScrollbar style={styles.reply}>
            <AppText variant={isCompact ? 'label' : 'heading'}>{assistantText}</AppText>
          </ScrollView>
        </Card>
      </View>
      {isOfferOpen ? (
        <OfferButtons isDisabled={isGuarded} />
      ) : (
        <Button
          variant="outlined"
          icon={X}
          label={tCommon('close')}
          isDisabled={isGuarded}
          onPress={onClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  face: { flex: 1 },
  captions: { justifyContent: 'center' },
  reply: { flexGrow: 0 },
});
