import { type DisplayedTodo, findAuthorName } from '@kinbell/client';
import { AppText, Card, CheckboxIndicator, useMessages, useTheme } from '@kinbell/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCircle } from '../circle/circleSlice';
import { chooseTextVariant } from '../layout/textFit';
import { useLayout } from '../layout/useLayout';
import { todoMessages } from '../locales/todoMessages';
import { useServices, useTabletSelector } from '../state/hooks';

/** The item's fields are separate props, so that `memo` skips a row whose values are unchanged. */
interface TodoRowProps extends DisplayedTodo {
  isDisabled: boolean;
}

export const TodoRow = memo(function TodoRow({ isDisabled, ...todo }: TodoRowProps): ReactElement {
  const { todos } = useServices();
  const { colors, metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(todoMessages);
  const circle = useTabletSelector(selectCircle);
  const authorId = todo.completedBy ?? todo.createdBy;
  const name = (circle && findAuthorName(circle, authorId)) ?? t('family');
  const messageKey = todo.done ? 'doneBy' : 'addedBy';
  const themeStyle = {
    backgroundColor: todo.done ? colors.primaryContainer : colors.surface,
    gap: metrics.gap,
    paddingVertical: metrics.gap,
  };

  return (
    <Card
      role="checkbox"
      aria-checked={todo.done}
      isDisabled={isDisabled}
      onPress={() => todos.toggleTodo(todo)}
      style={[styles.row, themeStyle]}
    >
      <CheckboxIndicator isChecked={todo.done} />
      <View style={[styles.fill, !isPortrait && styles.row, { columnGap: metrics.gap }]}>
        <AppText
          variant={chooseTextVariant(todo.text, { heading: 60 })}
          style={!isPortrait && styles.fill}
        >
          {todo.text}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={isPortrait ? 1 : 2}
          style={!isPortrait && styles.author}
        >
          {authorId === todo.circleId ? t(`${messageKey}You`) : t(messageKey, { name })}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  fill: { flex: 1 },
  // The fixed width stops the item's text from wrapping differently once it is checked.
  author: { textAlign: 'right', width: '28%' },
});
