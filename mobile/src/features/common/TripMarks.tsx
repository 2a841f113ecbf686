import type { Trip } from '@outgate/domain';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { useProjectedTrip, useQueuedEvents } from '../../data/queue/useQueue';
import { FlagList } from './FlagList';

export const QUEUE_MARKS = {
  pending: { label: 'Waiting to sync', tone: 'note', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed to sync', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface TripMarksProps {
  trip: Trip;
  /** For a screen that shows them in full. */
  withoutFlags?: boolean;
}

/** What else to know about a trip at a glance: its flags, and events still on this phone. */
export const TripMarks = ({ trip, withoutFlags }: TripMarksProps) => {
  const projected = useProjectedTrip(trip);
  const flags = withoutFlags ? [] : projected.flags;
  const queued = useQueuedEvents(trip.id);
  const worst = queued.find(({ state }) => state === 'failed') ?? queued[0];
  if (!worst && flags.length === 0) return null;
  return (
    <View style={styles.marks}>
      <FlagList flags={flags} />
      {worst && <Pill {...QUEUE_MARKS[worst.state]} />}
    </View>
  );
};

const styles = StyleSheet.create({ marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
