import { Banner, Button, useMessages } from '@kinbell/ui';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { accountMessages } from '../locales/accountMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useAccount } from './useAccount';

/** Renders nothing once the account's email is verified. */
export function VerifyEmailBanner(): ReactElement | null {
  const navigation = useFamilyNavigation();
  const { emailVerifiedAt } = useAccount();
  const t = useMessages(accountMessages);
  if (emailVerifiedAt) return null;
  return (
    <Banner tone="primary" icon={Mail} message={t('verifyReason')}>
      <Button
        variant="outlined"
        textVariant="caption"
        label={t('verifyTitle')}
        onPress={() => navigation.navigate('VerifyEmail')}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 6 },
});
