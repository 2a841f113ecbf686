import { dayAndClockText, dayText, localDay, minuteOf } from '@outgate/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { now } from '../../services/clock';
import { useTheme } from '../../theme/useTheme';
import { PickerButton } from './PickerButton';
import type { MomentPickerProps } from './pickers';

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
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const pick = (moment: Date) => onValueChange(minuteOf(moment.toISOString()));

  const askAndroid = (part: 'date' | 'time', from: Date, then: (moment: Date) => void) =>
    DateTimePickerAndroid.open({
      mode: part,
      value: from,
      is24Hour: true,
      timeZoneName: timezone,
      onValueChange: (_, moment) => then(moment),
    });

  const press = () => {
    const present = new Date(startAt ?? now());
    if (Platform.OS === 'android') {
      askAndroid('date', value ? new Date(value) : present, (day) =>
        mode === 'date' ? pick(day) : askAndroid('time', day, pick),
      );
      return;
    }
    // Wheels report only a turn, so what they open on has to count as chosen.
    if (!openedAt && !value && !emptyIsNow) pick(present);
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
          value={value ? new Date(value) : openedAt}
          timeZoneName={timezone}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_, moment) => pick(moment)}
        />
      )}
    </>
  );
};
