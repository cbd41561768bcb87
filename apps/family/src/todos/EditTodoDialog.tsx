import type { DisplayedTodo } from '@kinbell/client';
import { todoCreationSchema } from '@kinbell/domain';
import { Button, commonMessages, useMessages } from '@kinbell/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ErrorBanner } from '../forms/ErrorBanner';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { ConfirmDialog } from '../layout/ConfirmDialog';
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
      <ErrorBanner errorCode={form.errorCode} />
      <Button label={tCommon('save')} onPress={form.submitForm} />
      <Button variant="danger" icon={Trash} label={tCommon('delete')} onPress={deleteTodo} />
      <Button variant="text" label={tCommon('cancel')} onPress={requestClose} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={tNavigation('discardTitle')}
          message={tNavigation('discardMessage')}
          confirmLabel={tNavigation('discard')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
