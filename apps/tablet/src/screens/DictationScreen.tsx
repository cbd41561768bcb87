import type { MessageKey } from '@kinbell/domain';
import { AppText, Badge, Button, commonMessages, useMessages, useTheme } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { Face } from '../face/Face';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useLayout } from '../layout/useLayout';
import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { type DictationStep, selectDictationText } from '../todos/dictationSlice';
import { selectVoiceStatus } from '../voice/voiceSlice';

/** Longer text is set smaller, so that the question stays in view on a small tablet. */
const MAX_TITLE_LENGTH = 40;

const STEP_MESSAGE_KEYS = {
  listening: 'dictationPrompt',
  confirming: 'confirmationQuestion',
  saving: 'confirmationQuestion',
  saved: 'saved',
} satisfies Record<string, MessageKey<typeof todoMessages>>;

interface DictationScreenProps {
  step: DictationStep;
}

export function DictationScreen({ step }: DictationScreenProps): ReactElement {
  const { dictation } = useServices();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const text = useTabletSelector(selectDictationText);
  const voiceStatus = useTabletSelector(selectVoiceStatus);
  const isGuarded = useTapGuard(step.kind);
  const isConfirming = step.kind === 'confirming' || step.kind === 'saving';
  const textVariant = text.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
  const buttonProps = { isDisabled: isGuarded, style: styles.button };

  return (
    <Screen>
      <ScreenHeader title={t('dictationTitle')} onHomePress={dictation.closeDictation} />
      <View style={[styles.fill, !isPortrait && styles.row, { gap: metrics.padding }]}>
        <Face expression={step.kind === 'saved' ? 'happy' : voiceStatus} style={styles.fill} />
        <View style={styles.details}>
          <ScrollView contentContainerStyle={[styles.detailsContent, { gap: metrics.gap }]}>
            {text ? <AppText variant={textVariant}>{text}</AppText> : null}
            <AppText aria-live="polite" variant={text ? 'heading' : 'title'} isBold={!text}>
              {t(step.kind === 'failed' ? step.reason : STEP_MESSAGE_KEYS[step.kind])}
            </AppText>
            <View style={styles.badgeSlot}>
              {voiceStatus === 'listening' && (
                <Badge tone="primary" icon={Mic} label={t('listening')} />
              )}
            </View>
          </ScrollView>
        </View>
      </View>
      <View style={[styles.actions, { gap: metrics.gap }]}>
        <Button
          variant="outlined"
          label={tCommon(step.kind === 'saved' ? 'close' : 'cancel')}
          onPress={dictation.closeDictation}
          {...buttonProps}
        />
        {(isConfirming || step.kind === 'failed') && (
          <Button
            variant={isConfirming ? 'outlined' : 'filled'}
            icon={Mic}
            label={t('repeat')}
            onPress={dictation.startListening}
            {...buttonProps}
          />
        )}
        {isConfirming && (
          <Button icon={Check} label={t('confirm')} onPress={dictation.saveText} {...buttonProps} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  details: { flex: 2.5 },
  detailsContent: { flexGrow: 1, justifyContent: 'center' },
  // The reserved height keeps the text still when the badge appears.
  badgeSlot: { minHeight: 62 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
