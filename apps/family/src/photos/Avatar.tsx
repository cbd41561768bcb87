import type { Account } from '@kinbell/domain';
import { AvatarFrame } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { MediaImage } from './MediaImage';

interface AvatarProps {
  person: Pick<Account, 'avatarUrl' | 'displayName'>;
  size: number;
}

export function Avatar({ person: { avatarUrl, displayName }, size }: AvatarProps): ReactElement {
  return (
    <AvatarFrame name={displayName} size={size}>
      {avatarUrl ? <MediaImage path={avatarUrl} /> : null}
    </AvatarFrame>
  );
}
