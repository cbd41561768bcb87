import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { TextField } from '../forms/TextField';
import type { FieldProps } from '../forms/useForm';
import { authMessages } from '../locales/authMessages';

export function EmailField(fieldProps: FieldProps<string>): ReactElement {
  const t = useMessages(authMessages);
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
