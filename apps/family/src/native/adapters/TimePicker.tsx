import { Button, commonMessages, useLocale, useMessages } from '@kinbell/ui';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { DateTime } from 'luxon';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '../../layout/Dialog';
import { timePickerMessages } from '../../locales/timePickerMessages';
import type { TimePickerProps } from '../timePicker';

/** The pickers edit an instant. In UTC, no daylight saving change can shift its time of day. */
const PICKER_TIMEZONE = 'UTC';

function parseTime(time: string): Date {
  return DateTime.fromISO(time, { zone: PICKER_TIMEZONE }).toJSDate();
}

function formatTime(date: Date): string {
  return DateTime.fromJSDate(date, { zone: PICKER_TIMEZONE }).toFormat('HH:mm');
}

/** Uses the imperative API, because the component resets the dialog whenever a callback changes. */
function AndroidTimePicker({ initialTime, onSelect, onCancel }: TimePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(formatTime(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(initialTime),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialTime]);

  return null;
}

function IosTimePicker({ initialTime, onSelect, onCancel }: TimePickerProps): ReactElement {
  const locale = useLocale();
  const t = useMessages(timePickerMessages);
  const tCommon = useMessages(commonMessages);
  const [date, setDate] = useState(() => parseTime(initialTime));
  return (
    <Dialog title={t('title')} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale={locale}
        value={date}
        timeZoneName={PICKER_TIMEZONE}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.spinner}
      />
      <Button label={t('confirm')} onPress={() => onSelect(formatTime(date))} />
      <Button variant="text" label={tCommon('cancel')} onPress={onCancel} />
    </Dialog>
  );
}

export const TimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
