import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { TextField } from '../forms/TextField';
import type { FieldProps } from '../forms/useForm';
import { circleMessages } from '../locales/circleMessages';

export function PairingCodeField(fieldProps: FieldProps<string>): ReactElement {
  const t = useMessages(circleMessages);
  return <TextField label={t('pairingCode')} inputMode="numeric" autoFocus {...fieldProps} />;
}
