import type { ReactElement } from 'react';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import type { FieldProps } from './useForm';

interface TextFieldProps extends FieldProps<string>, Omit<TextBoxProps, 'value' | 'onChange'> {
  label: string;
  hint?: string;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        hasError={Boolean(error)}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}
