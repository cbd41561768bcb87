import type { Occurrence } from '@kinbell/domain';
import { AppText, Badge, Card, type Tone } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembership } from '../circles/CircleContext';
import { formatTabletTime, type TabletTime } from '../time/tabletTime';
import { type BadgeKind, describeOccurrence, describeSchedule } from './occurrenceStatus';
import { PlayVideoButton } from './PlayVideoButton';

const BADGE_STYLES: Record<BadgeKind, { tone: Tone; icon: LucideIcon }> = {
  voice: { tone: 'primary', icon: Mic },
  tap: { tone: 'primary', icon: Check },
  video: { tone: 'primary', icon: Video },
  missed: { tone: 'danger', icon: X },
  ringing: { tone: 'warning', icon: BellRing },
  snoozed: { tone: 'warning', icon: Clock },
  unreported: { tone: 'warning', icon: Hourglass },
};

interface OccurrenceRowProps {
  occurrence: Occurrence;
  tabletTime: TabletTime;
}

export function OccurrenceRow({ occurrence, tabletTime }: OccurrenceRowProps): ReactElement {
  const { seesConfirmations } = useMembership();
  const { badge, details } = seesConfirmations
    ? describeOccurrence(occurrence, tabletTime)
    : describeSchedule(occurrence, tabletTime);
  return (
    <Card style={styles.row}>
      <View accessible style={styles.summary}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={[styles.time, tabletTime.locale === 'en' && styles.twelveHourTime]}
        >
          {formatTabletTime(occurrence.dueAt, tabletTime)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="label">{occurrence.title}</AppText>
          {badge && <Badge {...BADGE_STYLES[badge.kind]} label={badge.label} />}
          {details.map(detail => (
            <AppText key={detail} variant="caption" color="textMuted">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <PlayVideoButton occurrence={occurrence} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', padding: 12 },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8 },
  time: { flexShrink: 0, minWidth: 44 },
  twelveHourTime: { minWidth: 64 },
  details: { flex: 1, gap: 4 },
});
