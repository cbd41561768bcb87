import type { RoutineOutcome } from '@kinbell/domain';
import { AppText, Badge, Banner, Card, type Tone, useMessages } from '@kinbell/ui';
import { skipToken } from '@reduxjs/toolkit/query';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle, useMembership } from '../circles/CircleContext';
import { routineMessages } from '../locales/routineMessages';
import { getDayRange } from '../time/getDayRange';
import { formatTabletTime } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';
import { useListRoutineRunsQuery } from './routineQueries';

const OUTCOME_BADGES: Record<RoutineOutcome, { tone: Tone; icon: LucideIcon }> = {
  completed: { tone: 'primary', icon: Check },
  noResponse: { tone: 'warning', icon: MessageCircleOff },
  failed: { tone: 'danger', icon: X },
};

/** Today's runs, latest first. Renders nothing without runs or without `seesConfirmations`. */
export function RoutineRuns(): ReactElement | null {
  const { id: circleId } = useCircle();
  const { seesConfirmations } = useMembership();
  const tabletTime = useTabletTime();
  const t = useMessages(routineMessages);
  const range = getDayRange(tabletTime.today, tabletTime.timezone);
  const query = useListRoutineRunsQuery(seesConfirmations ? { circleId, range } : skipToken);
  const runs = query.currentData?.items;

  if (!runs && query.error)
    return <Banner tone="warning" icon={CloudOff} message={t('runsFailed')} />;
  if (!runs?.length) return null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('runsTitle')}
      </AppText>
      {runs.map(({ id, kind, ranAt, outcome }) => (
        <View key={id} accessible style={styles.run}>
          <AppText>
            {t(kind)} · {formatTabletTime(ranAt, tabletTime)}
          </AppText>
          <Badge {...OUTCOME_BADGES[outcome]} label={t(outcome)} />
          {outcome === 'failed' && (
            <AppText variant="caption" color="textMuted">
              {t('failedHint')}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  run: { gap: 4 },
});
