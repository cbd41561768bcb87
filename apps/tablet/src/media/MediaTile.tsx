import type { MediaItemKind } from '@kinbell/domain';
import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { HomeTile } from '../home/HomeTile';
import { mediaMessages } from '../locales/mediaMessages';
import { useTabletNavigation } from '../navigation/routes';
import { MEDIA_ICONS } from './mediaIcons';

interface MediaTileProps {
  kind: MediaItemKind;
}

export function MediaTile({ kind }: MediaTileProps): ReactElement {
  const navigation = useTabletNavigation();
  const t = useMessages(mediaMessages);
  return (
    <HomeTile
      icon={MEDIA_ICONS[kind]}
      label={t(kind)}
      onPress={() => navigation.navigate('Media', { kind })}
    />
  );
}
