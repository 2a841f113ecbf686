import {
  STATUS_NAMES,
  eventName,
  rollbackOnVoid,
  stepLostOnVoid,
  stepOf,
  voidLeavesUnbilled,
  type TripEvent,
  type TripRecord,
} from '@outgate/domain';
import { reasonSchema } from '@outgate/domain/schemas';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { ReasonDialog } from '../common/ReasonDialog';

const consequence = (record: TripRecord, event: TripEvent) => {
  const rollback = rollbackOnVoid(record, event.id);
  if (rollback) return `The trip will return to ${STATUS_NAMES[rollback.status]}.`;
  const { status } = record.trip;
  const overtaken = stepOf(event.type_key) && status !== 'cancelled';
  const stays = `The trip will stay ${STATUS_NAMES[status]}${overtaken ? ', because it has later events' : ''}.`;
  return voidLeavesUnbilled(record, event) ? `${stays} Traffic can then bill it again.` : stays;
};

/** What a `ReasonDialog` says of voiding any event, on a trip or not. */
export const voidQuestion = (name: string) => ({
  title: `Void “${name}”?`,
  confirmLabel: 'Void event',
  cancelLabel: 'Keep event',
  schema: reasonSchema,
  what: 'Voiding',
});

interface VoidDialogProps {
  record: TripRecord;
  event: TripEvent;
  onClose: () => void;
}

/** Voids an event, after saying what that will do to the trip. */
export const VoidDialog = ({ record, event, onClose }: VoidDialogProps) => {
  const { api } = useYard();
  const types = useYardSetup().data?.event_types;
  const name = eventName(event.type_key, types);
  const lost = useNow((now) => stepLostOnVoid(record, event, now));

  return (
    <ReasonDialog
      {...voidQuestion(name)}
      message={`${consequence(record, event)} The event stays on the timeline, struck through.`}
      warning={
        lost && {
          title: 'This cannot be put right',
          message: `“${eventName(lost.type_key, types)}” was over 24 hours ago, so it cannot be recorded again at its true time.`,
        }
      }
      send={(reason) => api.voidEvent(event.id, reason)}
      onClose={onClose}
    />
  );
};
