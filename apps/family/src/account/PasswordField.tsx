import { IconButton, useMessages } from '@kinbell/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../forms/Field';
import { TextBox } from '../forms/TextBox';
import type { FieldProps } from '../forms/useForm';
import { authMessages } from '../locales/authMessages';

interface PasswordFieldProps extends FieldProps<string> {
  label?: string;
  /** Shows the length rule and lets a password manager suggest one. */
  isNew?: boolean;
  onSubmitEditing?(): void;
}

export function PasswordField({
  label,
  isNew,
  error,
  onChange,
  ...inputProps
}: PasswordFieldProps): ReactElement {
  const t = useMessages(authMessages);
  const [isMasked, setIsMasked] = useState(true);
  const fieldLabel = label ?? t('password');
  return (
    <Field label={fieldLabel} hint={isNew ? t('passwordRule') : undefined} error={error}>
      <View style={styles.container}>
        <TextBox
          aria-label={fieldLabel}
          hasError={Boolean(error)}
          secureTextEntry={isMasked}
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCorrect={false}
          onChangeText={onChange}
          style={styles.input}
          {...inputProps}
        />
        <View style={styles.toggle}>
          <IconButton
            icon={isMasked ? Eye : EyeOff}
            color="textMuted"
            accessibilityLabel={t(isMasked ? 'showPassword' : 'hidePassword')}
            onPress={() => setIsMasked(!isMasked)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingRight: 52 },
  toggle: { position: 'absolute', right: 0 },
});
