import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { useQueuedEvents } from '../../data/queue/useQueue';
import { QUEUE_MARKS } from '../common/TripMarks';

/** Says so while an event with no trip is still on this device. */
export const QueueMark = ({ eventId }: { eventId: string }) => {
  const op = useQueuedEvents(null).find(({ id }) => id === eventId);
  return op && <Pill {...QUEUE_MARKS[op.state]} style={styles.mark} />;
};

const styles = StyleSheet.create({ mark: { alignSelf: 'flex-start' } });
