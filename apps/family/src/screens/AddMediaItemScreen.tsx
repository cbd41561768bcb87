import { MEDIA_ITEM_KINDS, mediaItemFieldsSchema } from '@kinbell/domain';
import { ChoiceGroup, useMessages } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { Field } from '../forms/Field';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { mediaItemMessages } from '../locales/mediaItemMessages';
import { useServices } from '../state/hooks';

export function AddMediaItemScreen(): ReactElement {
  const { adapters, api, invalidateQueries } = useServices();
  const { id: circleId, seniorName } = useCircle();
  const t = useMessages(mediaItemMessages);
  const [itemId] = useState(() => adapters.generateId());

  const form = useForm({
    schema: mediaItemFieldsSchema,
    initialValues: { kind: 'video', sourceRef: '', title: '' },
    fieldMessages: { sourceRef: t('linkInvalid'), title: t('titleInvalid') },
    async onSubmit(fields) {
      await api.mediaItems.saveMediaItem(circleId, itemId, fields);
      invalidateQueries('mediaItem:changed');
      closeScreen();
    },
  });
  const { discardDialog, closeScreen } = useDiscardGuard(form.isDirty);

  return (
    <Screen header={<ScreenHeader title={t('addLink')} />} footer={<SubmitButton form={form} />}>
      <Field label={t('kind')}>
        <ChoiceGroup
          accessibilityLabel={t('kind')}
          options={MEDIA_ITEM_KINDS.map(value => ({ value, label: t(value) }))}
          {...form.getFieldProps('kind')}
        />
      </Field>
      <TextField
        label={t('link')}
        hint={t('linkHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('sourceRef')}
      />
      <TextField
        label={t('title')}
        hint={t('titleHint', { name: seniorName })}
        {...form.getFieldProps('title')}
      />
      {discardDialog}
    </Screen>
  );
}
