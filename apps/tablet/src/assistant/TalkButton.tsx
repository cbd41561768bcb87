import { Button, useMessages } from '@kinbell/ui';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../layout/useLayout';
import { assistantMessages } from '../locales/assistantMessages';
import { useServices } from '../state/hooks';

export function TalkButton(): ReactElement {
  const { conversation } = useServices();
  const { isCompact } = useLayout();
  const t = useMessages(assistantMessages);
  return (
    <Button
      icon={Mic}
      label={t('talk')}
      textVariant={isCompact ? 'label' : 'heading'}
      onPress={conversation.openConversation}
      style={!isCompact && styles.large}
    />
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 108 },
});
