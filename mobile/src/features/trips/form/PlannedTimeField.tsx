import {
  DAY,
  FIELD_NAMES,
  HOUR,
  clockText,
  countOf,
  instantAt,
  msBetween,
  type Instant,
} from '@outgate/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Suggestions } from '../../../components/form/Suggestions';
import { useNow } from '../../../data/cache/useNow';
import { useYard } from '../../../data/cache/useYard';
import type { TripFormState } from './useTripForm';

const SLOT = HOUR / 2;

const USUAL_DAYS_AHEAD = 21;

/** A time this far from now is more likely a mistyped day, month or year than a plan. */
const warningAbout = (planned: Instant, now: Instant) => {
  const days = Math.round(msBetween(now, planned) / DAY);
  if (days < 0) return `This time is about ${countOf(-days, 'day')} in the past.`;
  return days > USUAL_DAYS_AHEAD && `This time is about ${countOf(days, 'day')} from now.`;
};

interface PlannedTimeFieldProps {
  form: TripFormState;
  onSuggestion: () => void;
}

/** The planned loading time, with the next half hours a tap away. */
export const PlannedTimeField = ({
  form: { control, setValue },
  onSuggestion,
}: PlannedTimeFieldProps) => {
  const { timezone } = useYard().center;
  const chosen = useWatch({ control, name: 'planned_load_at' });
  const warning = useNow((now) => chosen && warningAbout(chosen, now));
  const nextSlot = useNow((now) => Math.ceil(Date.parse(now) / SLOT));
  const slots = Array.from({ length: 6 }, (_, later) => instantAt((nextSlot + later) * SLOT));
  const byClock = new Map(slots.map((slot) => [clockText(slot, timezone), slot]));

  const accept = (clock: string) => {
    setValue('planned_load_at', byClock.get(clock) ?? '', {
      shouldDirty: true,
      shouldValidate: true,
    });
    onSuggestion();
  };

  return (
    <View style={styles.field}>
      <DateTimeField
        control={control}
        name="planned_load_at"
        label={FIELD_NAMES.planned_load_at}
        required
        timezone={timezone}
      />
      {!chosen && <Suggestions all={[...byClock.keys()]} typed="" onAccept={accept} />}
      {warning ? <Banner title="Check the date" message={warning} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: 6 } });
