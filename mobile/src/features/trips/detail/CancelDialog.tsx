import type { Trip } from '@outgate/domain';
import { cancellationSchema } from '@outgate/domain/schemas';
import { useYard } from '../../../data/cache/useYard';
import { ReasonDialog } from '../../common/ReasonDialog';

interface CancelDialogProps {
  trip: Trip;
  onClose: () => void;
}

/** Cancels a trip, for a reason. */
export const CancelDialog = ({ trip, onClose }: CancelDialogProps) => {
  const { api } = useYard();
  const inYard = trip.status === 'assigned' ? '' : `${trip.unit_plate} is already in the yard. `;

  return (
    <ReasonDialog
      title={`Cancel ${trip.code}?`}
      message={`${inYard}Cancelling cannot be undone, but the trip can be copied as a new one.`}
      confirmLabel="Cancel trip"
      cancelLabel="Keep trip"
      schema={cancellationSchema}
      what="Cancelling a trip"
      send={(reason) => api.cancelTrip(trip.id, reason)}
      onClose={onClose}
    />
  );
};
