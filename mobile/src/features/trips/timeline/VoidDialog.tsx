import {
  STATUS_NAMES,
  eventName,
  rollbackOnVoid,
  stepOf,
  type TripEvent,
  type TripRecord,
} from '@outgate/domain';
import { voidSchema } from '@outgate/domain/schemas';
import { useYard } from '../../yard/useYard';
import { useYardSetup } from '../../yard/useYardSetup';
import { ReasonDialog } from '../ReasonDialog';

const consequence = (record: TripRecord, event: TripEvent) => {
  const rollback = rollbackOnVoid(record, event.id);
  if (rollback) return `The trip will return to ${STATUS_NAMES[rollback.status]}.`;
  const { status } = record.trip;
  const overtaken = stepOf(event.type_key) && status !== 'cancelled';
  return `The trip will stay ${STATUS_NAMES[status]}${overtaken ? ', because it has later events' : ''}.`;
};

interface VoidDialogProps {
  record: TripRecord;
  event: TripEvent;
  onClose: () => void;
}

/** Voids an event, after saying what that will do to the trip. */
export const VoidDialog = ({ record, event, onClose }: VoidDialogProps) => {
  const { api } = useYard();
  const name = eventName(event.type_key, useYardSetup().data?.event_types);

  return (
    <ReasonDialog
      title={`Void “${name}”?`}
      message={`${consequence(record, event)} The event stays on the timeline, struck through.`}
      confirmLabel="Void event"
      cancelLabel="Keep event"
      schema={voidSchema}
      what="Voiding"
      send={(reason) => api.voidEvent(event.id, reason)}
      onClose={onClose}
    />
  );
};
