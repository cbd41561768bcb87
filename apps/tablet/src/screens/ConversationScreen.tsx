import { AppText, Button, commonMessages, useMessages } from '@kinbell/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useTapGuard } from '../alerts/useTapGuard';
import { DialogLayout } from '../assistant/DialogLayout';
import { selectDialog } from '../assistant/dialogSlice';
import { OfferButtons } from '../assistant/OfferButtons';
import { PagedScrollView } from '../layout/PagedScrollView';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { chooseTextVariant } from '../layout/textFit';
import { useLayout } from '../layout/useLayout';
import { assistantMessages } from '../locales/assistantMessages';
import { useTabletSelector } from '../state/hooks';

interface ConversationScreenProps {
  onClose(): void;
}

export function ConversationScreen({ onClose }: ConversationScreenProps): ReactElement {
  const { isCompact } = useLayout();
  const t = useMessages(assistantMessages);
  const tCommon = useMessages(commonMessages);
  const { userText, assistantText, offer, isThinking, mood } = useTabletSelector(selectDialog);
  const isOfferOpen = offer === 'open';
  const isGuarded = useTapGuard(isOfferOpen ? 'offerButtons' : 'closeButton');

  return (
    <Screen>
      <ScreenHeader title={t('title')} onHomePress={onClose} />
      <DialogLayout isThinking={isThinking} expression={mood}>
        {userText ? (
          <AppText color="textMuted" numberOfLines={isCompact && isOfferOpen ? 1 : 2}>
            {t('userCaption', { text: userText })}
          </AppText>
        ) : null}
        <PagedScrollView key={assistantText}>
          <AppText variant={chooseTextVariant(assistantText, { title: 40, heading: 100 })}>
            {assistantText}
          </AppText>
        </PagedScrollView>
      </DialogLayout>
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
