import { AppText, Button, Card, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequest } from '../forms/useRequest';
import { DeleteIconButton } from '../layout/DeleteIconButton';
import { avatarMessages } from '../locales/avatarMessages';
import { Avatar } from '../photos/Avatar';
import { PhotoErrorBanner } from '../photos/PhotoErrorBanner';
import { useCore } from '../state/hooks';
import { saveAccount } from './session';
import { useAccount } from './useAccount';

/** Keeps even a PNG below `MAX_AVATAR_BYTE_COUNT`. */
const MAX_UPLOAD_SIDE_PX = 1024;

export function AvatarSection(): ReactElement {
  const core = useCore();
  const account = useAccount();
  const t = useMessages(avatarMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const hasAvatar = account.avatarUrl !== null;

  async function chooseAvatar(): Promise<void> {
    const { photoPicker } = core.adapters;
    const uri = await photoPicker.pickPhoto(MAX_UPLOAD_SIDE_PX);
    if (!uri) return;
    await saveAccount(core, await core.api.media.uploadAvatar(photoPicker.getUploadPart(uri)));
  }

  async function deleteAvatar(): Promise<void> {
    await saveAccount(core, await core.api.media.deleteAvatar());
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar person={account} size={72} />
        <View style={styles.fill}>
          <AppText role="heading" variant="label">
            {t('title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('hint')}
          </AppText>
        </View>
      </View>
      <PhotoErrorBanner errorCode={errorCode} />
      <View style={styles.row}>
        <Button
          variant="outlined"
          label={t(hasAvatar ? 'change' : 'add')}
          isBusy={isBusy}
          onPress={() => runRequest(chooseAvatar)}
          style={styles.fill}
        />
        {hasAvatar && (
          <DeleteIconButton
            accessibilityLabel={t('delete')}
            title={t('deleteTitle')}
            message={t('deleteMessage')}
            sendRequest={deleteAvatar}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
});
