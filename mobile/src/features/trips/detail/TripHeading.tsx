import { STATUS_NAMES, isOpen, minutesText, waitText, type Trip } from '@outgate/domain';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Pill } from '../../../components/Pill';
import { StatusPill } from '../../../components/StatusPill';
import { Txt } from '../../../components/Txt';
import { useProjectedTrip, useQueuedEvents, useStuckEvent } from '../../../data/queue/useQueue';
import { themedStyles } from '../../../theme/themedStyles';
import { StuckEventBanner } from '../../common/StuckEventBanner';
import { QUEUE_MARKS } from '../../common/TripMarks';
import { useWait } from '../../common/useWait';
import { WaitClock } from '../../common/WaitClock';
import { Whereabouts } from '../../common/Whereabouts';
import { TripFlags } from './TripFlags';

interface TripHeadingProps {
  trip: Trip;
}

/** Which trip this is, where it stands, and anything about it that needs attention. */
export const TripHeading = ({ trip: stored }: TripHeadingProps) => {
  const styles = useStyles();
  const trip = useProjectedTrip(stored);
  const wait = useWait(trip);
  const queued = useQueuedEvents(trip.id);
  const stuck = useStuckEvent(trip.id);

  return (
    <View style={styles.heading}>
      <View style={styles.ends}>
        <View accessible style={styles.code}>
          <Txt variant="label" tone="faint">
            Trip code
          </Txt>
          <Txt variant="title" selectable>
            {trip.code}
          </Txt>
        </View>
        <View accessible role="status" aria-label={`Status: ${STATUS_NAMES[trip.status]}`}>
          <StatusPill status={trip.status} large />
        </View>
      </View>
      {isOpen(trip.status) && (
        <View accessible style={styles.ends}>
          <Whereabouts trip={trip} />
          <WaitClock wait={wait} />
        </View>
      )}
      {trip.status === 'cancelled' && trip.arrived_at !== null && <Whereabouts trip={trip} />}
      {queued.length > 0 && !stuck && <Pill {...QUEUE_MARKS.pending} style={styles.mark} />}
      <TripFlags trip={stored} />
      {wait.late && wait.limit !== null && (
        <Banner
          tone="late"
          message={`${waitText(wait.minutes - wait.limit)} over the ${minutesText(wait.limit)} limit for ${STATUS_NAMES[trip.status]}.`}
        />
      )}
      {trip.cancel_reason !== null && (
        <Banner
          tone="bad"
          icon="close-circle"
          title="Why it was cancelled"
          message={trip.cancel_reason}
        />
      )}
      {stuck && <StuckEventBanner op={stuck} />}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  heading: { gap: space.sm },
  code: { flexShrink: 1 },
  mark: { alignSelf: 'flex-start' },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
}));
