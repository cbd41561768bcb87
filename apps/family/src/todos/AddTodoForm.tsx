import { todoTextSchema } from '@kinbell/domain';
import { AppText, Button, commonMessages, errorMessages, useMessages } from '@kinbell/ui';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { TextBox } from '../forms/TextBox';
import { useRequest } from '../forms/useRequest';
import { todoMessages } from '../locales/todoMessages';
import { useServices } from '../state/hooks';

/** A longer name is clipped in the placeholder at 360 dp. */
const MAX_PLACEHOLDER_NAME_LENGTH = 6;

interface AddTodoFormProps {
  onAdded(): void;
}

/** Keeps the focus after each item, so that the keyboard stays open for the next. */
export function AddTodoForm({ onAdded }: AddTodoFormProps): ReactElement {
  const { todos } = useServices();
  const circle = useCircle();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const tError = useMessages(errorMessages);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const { runRequest, errorCode } = useRequest();
  const isBlank = text.trim() === '';
  const isInvalid = !isBlank && !todoTextSchema.safeParse(text).success;
  const errorText = isInvalid ? t('invalidText') : errorCode && tError(errorCode);

  function submitText(): void {
    inputRef.current?.focus();
    if (isBlank || isInvalid) return;
    void runRequest(async () => {
      await todos.addTodo(circle.id, text);
      // Characters typed during the write belong to the next item.
      setText(currentText => currentText.replace(text, ''));
      onAdded();
    });
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <TextBox
          ref={inputRef}
          aria-label={t('newItem')}
          placeholder={
            circle.seniorName.length > MAX_PLACEHOLDER_NAME_LENGTH
              ? t('newItem')
              : t('newItemHint', { name: circle.seniorName })
          }
          value={text}
          hasError={Boolean(errorText)}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={isBlank ? () => Keyboard.dismiss() : submitText}
          style={styles.input}
        />
        <Button label={tCommon('add')} onPress={submitText} />
      </View>
      {errorText ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6, paddingHorizontal: 16, paddingVertical: 8 },
  row: { flexDirection: 'row', gap: 8 },
  input: { flex: 1, minWidth: 0 },
});
