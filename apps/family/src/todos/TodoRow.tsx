import type { DisplayedTodo } from '@kinbell/client';
import {
  AppText,
  Card,
  CheckboxIndicator,
  IconButton,
  PRESSED_OPACITY,
  useMessages,
} from '@kinbell/ui';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { todoMessages } from '../locales/todoMessages';
import { useServices } from '../state/hooks';
import { useTodoAttribution } from './useTodoAttribution';

/** The item's fields are separate props, so that `memo` skips a row whose values are unchanged. */
interface TodoRowProps extends DisplayedTodo {
  onEdit(todo: DisplayedTodo): void;
}

export const TodoRow = memo(function TodoRow({ onEdit, ...todo }: TodoRowProps): ReactElement {
  const { todos } = useServices();
  const t = useMessages(todoMessages);
  const { creationText, completionText } = useTodoAttribution(todo);

  return (
    <Card style={styles.card}>
      <Pressable
        role="checkbox"
        aria-checked={todo.done}
        onPress={() => todos.toggleTodo(todo)}
        onLongPress={() => onEdit(todo)}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <CheckboxIndicator isChecked={todo.done} />
        <View style={styles.text}>
          <AppText variant="label">{todo.text}</AppText>
          <AppText variant="caption" color="textMuted">
            {todo.isUnsent ? t('unsent') : (completionText ?? creationText)}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        color="textMuted"
        accessibilityLabel={t('editOrDelete', { text: todo.text })}
        onPress={() => onEdit(todo)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: 0 },
  checkbox: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 12,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1, gap: 2 },
});
