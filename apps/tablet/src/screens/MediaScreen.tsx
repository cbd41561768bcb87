import { useMessages } from '@kinbell/ui';
import { type ReactElement, useEffect } from 'react';

import { OfflineBadge } from '../layout/OfflineBadge';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { mediaMessages } from '../locales/mediaMessages';
import { MediaList } from '../media/MediaList';
import { selectPlayer } from '../media/mediaSlice';
import type { ScreenProps } from '../navigation/routes';
import { useServices, useTabletSelector } from '../state/hooks';
import { MediaPlayerScreen } from './MediaPlayerScreen';

/** The list of videos or music, or the player while an item is open. */
export function MediaScreen({ route }: ScreenProps<'Media'>): ReactElement {
  const { kind } = route.params;
  const { media } = useServices();
  const t = useMessages(mediaMessages);
  const player = useTabletSelector(selectPlayer);
  useEffect(() => () => media.closePlayer(), [media]);

  if (player) return <MediaPlayerScreen player={player} />;
  return (
    <Screen>
      <ScreenHeader title={t(kind)} />
      <MediaList kind={kind} />
      <OfflineBadge />
    </Screen>
  );
}
