import { AppText, Button, Card, commonMessages, IconButton, useMessages } from '@kinbell/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequest } from '../forms/useRequest';
import { RequestDialog } from '../layout/RequestDialog';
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
  const tCommon = useMessages(commonMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const [isDeleting, setIsDeleting] = useState(false);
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
          <IconButton
            icon={Trash}
            color="danger"
            accessibilityLabel={t('delete')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </View>
      {isDeleting && (
        <RequestDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={tCommon('delete')}
          sendRequest={deleteAvatar}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
});
