import type { DisplayedTodo } from '@kinbell/client';
import { todoCreationSchema } from '@kinbell/domain';
import { AppText, Button, commonMessages, useMessages } from '@kinbell/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Dialog } from '../layout/Dialog';
import { navigationMessages } from '../locales/navigationMessages';
import { todoMessages } from '../locales/todoMessages';
import { useServices } from '../state/hooks';
import { useTodoAttribution } from './useTodoAttribution';

const formSchema = todoCreationSchema.pick({ text: true });

interface EditTodoDialogProps {
  todo: DisplayedTodo;
  onClose(): void;
}

export function EditTodoDialog({ todo, onClose }: EditTodoDialogProps): ReactElement {
  const { todos } = useServices();
  const t = useMessages(todoMessages);
  const tCommon = useMessages(commonMessages);
  const tNavigation = useMessages(navigationMessages);
  const { creationText } = useTodoAttribution(todo);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    schema: formSchema,
    initialValues: { text: todo.text },
    fieldMessages: { text: t('invalidText') },
    onSubmit: ({ text }) => todos.renameTodo(todo, text).then(onClose),
  });

  function requestClose(): void {
    if (form.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function deleteTodo(): void {
    void todos.deleteTodo(todo);
    onClose();
  }

  // Both views share one Dialog. When nested modals unmount together, iOS can dismiss only the
  // inner one, and the outer one then blocks every touch.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog title={tNavigation('discardTitle')} onClose={resumeEditing}>
        <AppText color="textMuted">{tNavigation('discardMessage')}</AppText>
        <Button variant="danger" label={tNavigation('discard')} onPress={onClose} />
        <Button variant="text" label={tCommon('cancel')} onPress={resumeEditing} />
      </Dialog>
    );
  }

  return (
    <Dialog title={t('editTitle')} onClose={requestClose}>
      <TextField
        label={t('textLabel')}
        hint={creationText}
        multiline
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('text')}
      />
      <SubmitButton form={form} />
      <Button variant="danger" icon={Trash} label={tCommon('delete')} onPress={deleteTodo} />
      <Button variant="text" label={tCommon('cancel')} onPress={requestClose} />
    </Dialog>
  );
}
