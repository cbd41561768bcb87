import { MAX_CAPTION_LENGTH, photoCaptionSchema } from '@kinbell/domain';
import { Button, useMessages, useTheme } from '@kinbell/ui';
import { Image } from 'expo-image';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { TextField } from '../forms/TextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { photoMessages } from '../locales/photoMessages';
import type { ScreenProps } from '../navigation/routes';
import { createPhotoUpload } from '../photos/createPhotoUpload';
import { PhotoErrorBanner } from '../photos/PhotoErrorBanner';
import { UploadProgress } from '../photos/UploadProgress';
import { useServices } from '../state/hooks';

export function SendPhotoScreen({ route }: ScreenProps<'SendPhoto'>): ReactElement {
  const { uri } = route.params;
  const services = useServices();
  const { id: circleId } = useCircle();
  const { colors, metrics } = useTheme();
  const t = useMessages(photoMessages);
  const [sentFraction, setSentFraction] = useState(0);
  const [upload] = useState(() =>
    createPhotoUpload(services, { circleId, uri, onProgress: setSentFraction })
  );
  useEffect(() => () => upload.abortUpload(), [upload]);

  const form = useForm({
    schema: photoCaptionSchema,
    initialValues: { caption: '' },
    fieldMessages: { caption: t('captionInvalid', { maxLength: MAX_CAPTION_LENGTH }) },
    async onSubmit({ caption }) {
      await upload.sendPhoto(caption);
      closeScreen();
    },
  });
  const { discardDialog, closeScreen } = useDiscardGuard(form.isDirty || form.isSubmitting);

  const footer = (
    <>
      <PhotoErrorBanner errorCode={form.errorCode} />
      {form.isSubmitting && <UploadProgress fraction={sentFraction} />}
      <Button icon={Send} label={t('send')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  const previewStyle = { backgroundColor: colors.primaryContainer, borderRadius: metrics.radius };

  return (
    <Screen header={<ScreenHeader title={t('sendPhoto')} />} footer={footer}>
      <Image
        accessibilityLabel={t('chosenPhoto')}
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        style={[styles.preview, previewStyle]}
      />
      <TextField
        label={t('caption')}
        hint={t('captionHint', { maxLength: MAX_CAPTION_LENGTH })}
        readOnly={form.isSubmitting}
        returnKeyType="done"
        {...form.getFieldProps('caption')}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Shrinks when the keyboard opens, which keeps the caption field visible.
  preview: { flex: 1, maxHeight: 400, minHeight: 64 },
});
