import { type DaySummary, formatLocalDate, getWeekday } from '@kinbell/domain';
import {
  AppText,
  type ColorName,
  PRESSED_OPACITY,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { dashboardMessages } from '../locales/dashboardMessages';
import { formatWeekday } from '../time/formatWeekday';

/** From this total on, "done/total" is wider than a day's cell and takes two lines. */
const TWO_LINE_TOTAL = 10;

interface WeekStripProps {
  days: DaySummary[];
  selectedDate?: string;
  onSelect(localDate: string): void;
}

function getDayColors({ doneCount, missedCount }: DaySummary): {
  text: ColorName;
  fill: ColorName;
} {
  if (missedCount > 0) return { text: 'warning', fill: 'warningContainer' };
  if (doneCount > 0) return { text: 'primary', fill: 'primaryContainer' };
  return { text: 'textMuted', fill: 'background' };
}

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const t = useMessages(dashboardMessages);

  function renderDay(day: DaySummary): ReactElement {
    const { localDate, doneCount } = day;
    const total = doneCount + day.missedCount;
    const { text, fill } = getDayColors(day);
    const isSelected = localDate === selectedDate;
    const summary = total > 0 ? t('doneCount', { doneCount, total }) : t('noResults');
    const separator = total < TWO_LINE_TOTAL ? '/' : '\n/';
    return (
      <Pressable
        key={localDate}
        role="button"
        aria-label={`${formatLocalDate(localDate, locale)}: ${summary}`}
        aria-selected={isSelected}
        onPress={() => onSelect(localDate)}
        style={({ pressed }) => [styles.day, pressed && styles.pressed]}
      >
        <View
          style={[
            styles.count,
            { backgroundColor: colors[fill], borderColor: colors[isSelected ? text : fill] },
          ]}
        >
          <AppText
            variant="caption"
            color={text}
            isBold
            isCentered
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {total > 0 ? `${doneCount}${separator}${total}` : '–'}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color="textMuted"
          isBold={isSelected}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatWeekday(getWeekday(localDate), locale)}
        </AppText>
      </Pressable>
    );
  }

  return <View style={styles.row}>{days.map(renderDay)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: 12, paddingHorizontal: 6 },
  day: { flex: 1, gap: 4, paddingHorizontal: 3 },
  pressed: { opacity: PRESSED_OPACITY },
  count: { borderRadius: 10, borderWidth: 2, flexGrow: 1, justifyContent: 'center', minHeight: 40 },
});
