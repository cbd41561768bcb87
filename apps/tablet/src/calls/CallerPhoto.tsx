import type { Member } from '@kinbell/domain';
import { AvatarFrame } from '@kinbell/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectImageUri } from '../photos/photoSlice';
import { useTabletSelector } from '../state/hooks';

interface CallerPhotoProps {
  member: Member;
  size: number;
}

export function CallerPhoto({ member, size }: CallerPhotoProps): ReactElement {
  const { avatarUrl, displayName } = member;
  const uri = useTabletSelector(state => avatarUrl && selectImageUri(state, avatarUrl));
  return (
    <AvatarFrame name={displayName} size={size}>
      {uri ? <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} /> : null}
    </AvatarFrame>
  );
}
