import type { Trip } from '@outgate/domain';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { useQueuedEvents } from '../../data/queue/useQueue';

export const QUEUE_MARKS = {
  pending: { label: 'Waiting to sync', tone: 'note', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed to sync', tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface TripMarksProps {
  trip: Trip;
}

/** What else to know about a trip at a glance: the seal flag, and events still on this phone. */
export const TripMarks = ({ trip }: TripMarksProps) => {
  const queued = useQueuedEvents(trip.id);
  const worst = queued.find(({ state }) => state === 'failed') ?? queued[0];
  if (!worst && !trip.seal_mismatch) return null;
  return (
    <View style={styles.marks}>
      {trip.seal_mismatch && <Pill label="Seal mismatch" tone="bad" icon="flag" />}
      {worst && <Pill {...QUEUE_MARKS[worst.state]} />}
    </View>
  );
};

const styles = StyleSheet.create({ marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
