import { useMessages } from '@kinbell/ui';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';

import { MenuRow } from '../layout/MenuRow';
import { mediaItemMessages } from '../locales/mediaItemMessages';
import { useFamilyNavigation } from '../navigation/routes';

export function MediaItemsMenuRow(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(mediaItemMessages);
  return (
    <MenuRow
      icon={Tv}
      title={t('listTitle')}
      description={t('menuHint')}
      onPress={() => navigation.navigate('MediaItems')}
    />
  );
}
