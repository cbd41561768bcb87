import { useMessages } from '@kinbell/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

import { HomeTile } from '../home/HomeTile';
import { photoMessages } from '../locales/photoMessages';
import { useServices } from '../state/hooks';

export function PhotosTile(): ReactElement {
  const { photoFrame } = useServices();
  const t = useMessages(photoMessages);
  return <HomeTile icon={ImageIcon} label={t('photos')} onPress={photoFrame.openFrame} />;
}
