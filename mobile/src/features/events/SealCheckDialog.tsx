import type { Trip } from '@outgate/domain';
import { useWatch, type Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { useYardNavigation } from '../../routes';
import { FlagNotice } from '../common/FlagNotice';
import type { EventValues } from './eventValues';

interface SealCheckDialogProps {
  control: Control<EventValues>;
  trip: Trip;
  onSaveAnyway: () => unknown;
  onClose: () => void;
}

/** Says that the outgoing seal is wrong. It hides the expected one, which could just be copied. */
export const SealCheckDialog = ({ control, trip, onSaveAnyway, onClose }: SealCheckDialogProps) => {
  const navigation = useYardNavigation();
  const { flags } = useProjectedTrip(trip);
  const seal = useWatch({ control, name: 'seal_no' }).trim();
  // The seal was replaced before the unit left, so a backdated departure backdates that too.
  const time = useWatch({ control, name: 'occurred_at' });

  const recordReplacement = () => {
    onClose();
    navigation.push('EventForm', {
      tripId: trip.id,
      typeKey: 'seal_replaced',
      seal,
      ...(time && { time }),
    });
  };

  return (
    <Dialog
      title="The seal does not match"
      message={`${seal} is not the seal that this unit was closed with. Read it again on the trailer. If you save anyway, the trip is flagged.`}
      cancelLabel="Correct it"
      confirmLabel="Save anyway"
      danger
      onConfirm={onSaveAnyway}
      onClose={onClose}
    >
      <Button
        label="The seal was replaced"
        icon="swap-horizontal"
        variant="bare"
        size="small"
        onPress={recordReplacement}
      />
      {flags.map((flag) => (
        <FlagNotice key={flag.event_id} flag={flag} />
      ))}
    </Dialog>
  );
};
