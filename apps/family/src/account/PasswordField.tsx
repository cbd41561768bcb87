import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { TextField } from '../forms/TextField';
import type { FieldProps } from '../forms/useForm';
import { authMessages } from '../locales/authMessages';

interface PasswordFieldProps extends FieldProps<string> {
  label?: string;
  /** Shows the length rule and lets a password manager suggest one. */
  isNew?: boolean;
  onSubmitEditing?(): void;
}

export function PasswordField({ label, isNew, ...fieldProps }: PasswordFieldProps): ReactElement {
  const t = useMessages(authMessages);
  return (
    <TextField
      label={label ?? t('password')}
      hint={isNew ? t('passwordRule') : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
    />
  );
}
