import { useMessages } from '@kinbell/ui';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';

import { HomeTile } from '../home/HomeTile';
import { gameMessages } from '../locales/gameMessages';
import { useTabletNavigation } from '../navigation/routes';

export function GamesTile(): ReactElement {
  const navigation = useTabletNavigation();
  const t = useMessages(gameMessages);
  return <HomeTile icon={Puzzle} label={t('games')} onPress={() => navigation.navigate('Games')} />;
}
