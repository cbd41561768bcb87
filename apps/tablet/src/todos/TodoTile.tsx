import { selectOpenTodoCount } from '@kinbell/client';
import { useMessages } from '@kinbell/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { HomeTile } from '../home/HomeTile';
import { todoMessages } from '../locales/todoMessages';
import { useTabletNavigation } from '../navigation/routes';
import { useServices, useTabletSelector } from '../state/hooks';

export function TodoTile(): ReactElement {
  const navigation = useTabletNavigation();
  const { circleId } = useServices();
  const t = useMessages(todoMessages);
  const openCount = useTabletSelector(state => selectOpenTodoCount(state, circleId));
  return (
    <HomeTile
      icon={ListChecks}
      label={openCount > 0 ? t('tile', { openCount }) : t('title')}
      onPress={() => navigation.navigate('Todos')}
    />
  );
}
