import { localDay, type Day } from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { DateInput } from '../../components/form/DateInput';
import { IconButton } from '../../components/IconButton';
import { useYard } from '../../data/cache/useYard';
import { now } from '../../services/clock';
import { usePrint } from './usePrint';

interface DayPassesDialogProps {
  /** Today, if left out. */
  offeredDay?: Day;
  onClose: () => void;
}

/** Asks which day's gate passes to print, and fetches them. */
export const DayPassesDialog = ({ offeredDay, onClose }: DayPassesDialogProps) => {
  const { api, center } = useYard();
  const [day, setDay] = useState<Day | null>(() => offeredDay ?? localDay(now(), center.timezone));
  const passes = usePrint((chosen: Day) => api.gatePasses(center.id, chosen));

  return (
    <Dialog
      title="Print gate passes"
      message="One PDF, with a pass for every open trip planned to load that day."
      confirmLabel="Get passes"
      busy={passes.isPending}
      error={passes.variables === day ? passes.error?.message : undefined}
      onConfirm={() => day && passes.mutate(day, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DateInput
        label="Loading day"
        required
        value={day}
        onChange={setDay}
        error={day ? undefined : 'Loading day is required'}
      />
    </Dialog>
  );
};

interface DayPassesButtonProps {
  /** The day to offer, where it is not today. */
  day?: Day;
}

/** A header button that prints the gate passes of a whole day. */
export const DayPassesButton = ({ day }: DayPassesButtonProps) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="print-outline" label="Print gate passes" onPress={() => setAsking(true)} />
      {asking && <DayPassesDialog offeredDay={day} onClose={() => setAsking(false)} />}
    </>
  );
};
