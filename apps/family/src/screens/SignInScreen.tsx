import { loginSchema } from '@kinbell/domain';
import { AppText, Button, useMessages, useTheme } from '@kinbell/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailField } from '../account/EmailField';
import { PasswordField } from '../account/PasswordField';
import { startSession } from '../account/session';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { authMessages } from '../locales/authMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useCore } from '../state/hooks';

export function SignInScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const core = useCore();
  const { colors } = useTheme();
  const t = useMessages(authMessages);
  const form = useForm({
    schema: loginSchema,
    initialValues: { email: '', password: '' },
    fieldMessages: { email: t('emailInvalid'), password: t('passwordMissing') },
    onSubmit: async input => startSession(core, await core.api.auth.logIn(input)),
  });

  return (
    <Screen>
      <View style={styles.introduction}>
        <View style={[styles.logo, { backgroundColor: colors.primary }]}>
          <BellRing color={colors.onPrimary} size={40} />
        </View>
        <AppText role="heading" variant="display">
          Kinbell Family
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('tagline')}
        </AppText>
      </View>
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField onSubmitEditing={form.submitForm} {...form.getFieldProps('password')} />
      <SubmitButton form={form} label={t('signIn')} />
      <Button
        variant="outlined"
        label={t('createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="text"
        label={t('forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingVertical: 16,
  },
  logo: { borderRadius: 22, marginBottom: 8, padding: 18 },
});
