import { plateOf, type Trip } from '@outgate/domain';
import { cancellationSchema } from '@outgate/domain/schemas';
import { useState } from 'react';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { useYard } from '../../../data/cache/useYard';
import { ReasonDialog } from '../../common/ReasonDialog';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No, it left' },
];

interface CancelDialogProps {
  trip: Trip;
  onClose: () => void;
}

/** Cancels a trip for a reason, and asks after its unit if that is inside. */
export const CancelDialog = ({ trip, onClose }: CancelDialogProps) => {
  const { api } = useYard();
  const [stillHere, setStillHere] = useState(true);
  const question = `Is ${plateOf(trip)} still here?`;
  const place = trip.at_dock ? 'inside and at its dock' : 'inside';

  return (
    <ReasonDialog
      title={`Cancel ${trip.code}?`}
      message="Cancelling cannot be undone, but the trip can be copied as a new one."
      confirmLabel="Cancel trip"
      cancelLabel="Keep trip"
      schema={cancellationSchema}
      what="Cancelling a trip"
      send={(reason) => api.cancelTrip(trip.id, reason, stillHere)}
      onClose={onClose}
    >
      {trip.inside && (
        <Field
          label={question}
          hint={
            stillHere
              ? `It stays ${place} until the gate lets it out.`
              : 'It is recorded as having left the yard now.'
          }
        >
          <ChipRow label={question} options={ANSWERS} value={stillHere} onChange={setStillHere} />
        </Field>
      )}
    </ReasonDialog>
  );
};
