import { Button, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarSection } from '../account/AvatarSection';
import { LanguageSection } from '../account/LanguageSection';
import { NameSection } from '../account/NameSection';
import { SignOutButton } from '../account/SignOutButton';
import { VerifyEmailBanner } from '../account/VerifyEmailBanner';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { useFamilyNavigation } from '../navigation/routes';

export function AccountScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(accountMessages);
  return (
    <Screen hasPullToRefresh header={<ScreenHeader title={t('title')} />}>
      <NameSection />
      <VerifyEmailBanner />
      <AvatarSection />
      <LanguageSection />
      <View style={styles.actions}>
        <SignOutButton />
        <Button
          variant="danger"
          label={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12, marginTop: 'auto', paddingTop: 12 },
});
