import type { MessageKey } from '@kinbell/domain';
import { AppText, Button, commonMessages, useMessages, useTheme } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '../alerts/useTapGuard';
import { DialogLayout } from '../assistant/DialogLayout';
import { PagedScrollView } from '../layout/PagedScrollView';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { chooseTextVariant } from '../layout/textFit';
import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { type DictationStep, selectDictationText } from '../todos/dictationSlice';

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
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const text = useTabletSelector(selectDictationText);
  const isGuarded = useTapGuard(step.kind);
  const isConfirming = step.kind === 'confirming' || step.kind === 'saving';
  const textVariant = chooseTextVariant(text, { title: 40, heading: 100 });
  const buttonProps = { isDisabled: isGuarded, style: styles.button };

  return (
    <Screen>
      <ScreenHeader title={t('dictationTitle')} onHomePress={dictation.closeDictation} />
      <DialogLayout expression={step.kind === 'saved' ? 'happy' : null}>
        {text ? (
          <PagedScrollView>
            <AppText variant={textVariant}>{text}</AppText>
          </PagedScrollView>
        ) : null}
        <AppText aria-live="polite" variant={text ? 'heading' : 'title'} isBold={!text}>
          {t(step.kind === 'failed' ? step.reason : STEP_MESSAGE_KEYS[step.kind])}
        </AppText>
      </DialogLayout>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
