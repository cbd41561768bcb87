import { AppText, Button, commonMessages, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { navigationMessages } from '../locales/navigationMessages';
import { ErrorBanner } from './ErrorBanner';
import type { Form } from './useForm';

interface SubmitButtonProps<Values> {
  form: Form<Values>;
  /** Defaults to "Save". */
  label?: string;
  /** For a long form, whose invalid field can be outside the viewport. */
  hasErrorSummary?: boolean;
}

/** Submits `form` and shows a failure directly above itself, where it cannot be scrolled away. */
export function SubmitButton<Values>({
  form,
  label,
  hasErrorSummary,
}: SubmitButtonProps<Values>): ReactElement {
  const t = useMessages(commonMessages);
  const tNavigation = useMessages(navigationMessages);
  return (
    <>
      <ErrorBanner errorCode={form.errorCode} />
      {hasErrorSummary && form.hasFieldErrors && (
        <AppText variant="caption" color="danger" isCentered>
          {tNavigation('fieldErrors')}
        </AppText>
      )}
      <Button label={label ?? t('save')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
