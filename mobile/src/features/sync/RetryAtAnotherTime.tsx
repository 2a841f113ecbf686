import { earliestTimeFor, notAfter, pickedTimeProblem, type Instant } from '@outgate/domain';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { DateTimeField } from '../../components/form/DateTimeField';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { now } from '../../services/clock';
import { useRetry, type DecisionProps } from './useDecision';

/** Asks for another time for an event whose time was refused. */
export const RetryAtAnotherTime = ({ op, onClose }: DecisionProps) => {
  const { payload, timezone } = op;
  const { trip } = useTripRecord(payload.trip_id);
  const form = useForm<{ time: Instant | null }>({ defaultValues: { time: payload.occurred_at } });

  const times = () => {
    const occurred_at = form.getValues('time') ?? now();
    // The 24 hours still count back from the capture, which cannot have come before the event.
    return {
      occurred_at,
      captured_at: occurred_at > payload.captured_at ? occurred_at : payload.captured_at,
    };
  };
  const decision = useRetry({ op, onClose }, `${op.last_error}.`, () => ({ times: times() }));

  const confirm = () => {
    const { occurred_at, captured_at } = times();
    const latest = notAfter(captured_at, now());
    const earliest = trip && earliestTimeFor(trip, payload.type_key, latest);
    const message = pickedTimeProblem(occurred_at, { earliest, latest, timezone });
    if (message) form.setError('time', { message });
    else decision.onConfirm();
  };

  return (
    <Dialog title="Choose another time" confirmLabel="Send again" {...decision} onConfirm={confirm}>
      <DateTimeField control={form.control} name="time" label="Time" timezone={timezone} />
    </Dialog>
  );
};
