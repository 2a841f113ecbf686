import { ListRow } from '../../components/ListRow';
import { eventCount } from './eventCount';
import { useAllQueued } from './queuedEvents';
import { useFailedCount } from './useFailedCount';

interface SyncQueueRowProps {
  onPress: () => void;
}

/** The way to the Sync queue, saying what is in it. */
export const SyncQueueRow = ({ onPress }: SyncQueueRowProps) => {
  const unsent = useAllQueued().length;
  const failed = useFailedCount();
  return (
    <ListRow
      icon="cloud-upload-outline"
      title="Sync queue"
      detail={unsent ? `${eventCount(unsent)} not sent yet` : 'Everything is sent'}
      badge={failed && `${failed} failed`}
      badgeTone="bad"
      onPress={onPress}
    />
  );
};
