import type { Trip } from '@outgate/domain';
import { useYard } from '../../../data/cache/useYard';
import { useProjectedTrip } from '../../../data/queue/useQueue';
import { ClearFlagButton } from '../../common/ClearFlagButton';
import { FlagNotice } from '../../common/FlagNotice';

interface TripFlagsProps {
  trip: Trip;
}

/** A trip's flags. One that is still queued on this phone cannot be cleared yet. */
export const TripFlags = ({ trip }: TripFlagsProps) => {
  const { api } = useYard();
  return useProjectedTrip(trip).flags.map((flag) => (
    <FlagNotice key={flag.event_id} flag={flag}>
      {trip.flags.some(({ event_id }) => event_id === flag.event_id) && (
        <ClearFlagButton flag={flag} send={(reason) => api.clearFlag(flag.event_id, reason)} />
      )}
    </FlagNotice>
  ));
};
