import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { TextField } from '../forms/TextField';
import type { FieldProps } from '../forms/useForm';
import { authMessages } from '../locales/authMessages';

interface NameFieldProps extends FieldProps<string> {
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

export function NameField(fieldProps: NameFieldProps): ReactElement {
  const t = useMessages(authMessages);
  return (
    <TextField
      label={t('name')}
      hint={t('nameHint')}
      autoCapitalize="words"
      autoComplete="given-name"
      {...fieldProps}
    />
  );
}
