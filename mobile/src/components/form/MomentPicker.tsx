import {
  MINUTE,
  dayAndClockText,
  dayText,
  instantAt,
  instantShowing,
  localDay,
  minuteOf,
  utcOffsetAt,
} from '@outgate/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { now } from '../../services/clock';
import { useTheme } from '../../theme/useTheme';
import { PickerButton } from './PickerButton';
import type { MomentPickerProps } from './pickers';

/** `GMT-0600`, which both systems read without their own zone data. */
const fixedZone = (offset: number) => {
  const digits = instantAt(Math.abs(offset) * MINUTE)
    .slice(11, 16)
    .replace(':', '');
  return offset === 0 ? 'UTC' : `GMT${offset < 0 ? '-' : '+'}${digits}`;
};

/** The phone's own date and time picker: wheels beneath the field on iOS, dialogs on Android. */
export const MomentPicker = ({
  mode,
  timezone,
  value,
  startAt,
  placeholder,
  emptyIsNow = false,
  onValueChange,
  ...button
}: MomentPickerProps) => {
  const { dark } = useTheme();
  const [openedAt, setOpenedAt] = useState<string | null>(null);

  /** A picker stays at the offset that it starts from, so what it shows is read as a wall clock. */
  const pickingFrom = (start: string, then: (instant: string) => void) => {
    const offset = utcOffsetAt(Date.parse(start), timezone);
    return {
      value: new Date(start),
      timeZoneName: fixedZone(offset),
      onValueChange: (_: unknown, moment: Date) => {
        const shown = instantAt(moment.getTime() + offset * MINUTE).slice(0, 16);
        then(instantShowing(shown, timezone, now()));
      },
    };
  };

  const askAndroid = (part: 'date' | 'time', from: string, then: (instant: string) => void) =>
    DateTimePickerAndroid.open({ mode: part, is24Hour: true, ...pickingFrom(from, then) });

  const press = () => {
    const present = startAt ?? now();
    if (Platform.OS === 'android') {
      askAndroid('date', value || present, (day) =>
        mode === 'date' ? onValueChange(day) : askAndroid('time', day, onValueChange),
      );
      return;
    }
    // iOS reports a value only when a wheel turns, so the initial value counts as chosen.
    if (!openedAt && !value && !emptyIsNow) onValueChange(minuteOf(present));
    setOpenedAt(openedAt ? null : present);
  };

  const describe = (instant: string) =>
    mode === 'date' ? dayText(localDay(instant, timezone)) : dayAndClockText(instant, timezone);

  return (
    <>
      <PickerButton
        {...button}
        text={value ? describe(value) : placeholder}
        empty={!value && !emptyIsNow}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        open={openedAt !== null}
        onPress={press}
      />
      {openedAt && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
          {...pickingFrom(value || openedAt, onValueChange)}
        />
      )}
    </>
  );
};
