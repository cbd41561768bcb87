import { type Locale, LOCALE_NAMES, LOCALES } from '@kinbell/domain';
import { ChoiceGroup, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { ErrorBanner } from '../forms/ErrorBanner';
import { Field } from '../forms/Field';
import { useRequest } from '../forms/useRequest';
import { accountMessages } from '../locales/accountMessages';
import { useCore } from '../state/hooks';
import { saveAccount } from './session';
import { useAccount } from './useAccount';

export function LanguageSection(): ReactElement {
  const core = useCore();
  const account = useAccount();
  const t = useMessages(accountMessages);
  const { runRequest, errorCode } = useRequest();

  function changeLocale(locale: Locale): Promise<void> {
    return runRequest(async () => saveAccount(core, await core.api.auth.updateAccount({ locale })));
  }

  return (
    <Field label={t('language')} hint={t('languageHint')}>
      <ChoiceGroup
        accessibilityLabel={t('language')}
        options={LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] }))}
        value={account.locale}
        onChange={changeLocale}
      />
      <ErrorBanner errorCode={errorCode} />
    </Field>
  );
}
