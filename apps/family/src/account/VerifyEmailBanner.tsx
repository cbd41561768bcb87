import { Banner, useMessages } from '@kinbell/ui';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { BannerButton } from '../layout/BannerButton';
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
      <BannerButton
        tone="primary"
        label={t('verifyTitle')}
        onPress={() => navigation.navigate('VerifyEmail')}
      />
    </Banner>
  );
}
