import { countOf } from '@outgate/domain';
import { ListRow } from '../../components/ListRow';
import { useAllQueued, useFailedCount } from '../../data/queue/useQueue';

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
      detail={unsent ? `${countOf(unsent, 'event')} not sent yet` : 'Everything is sent'}
      badge={failed && `${failed} failed`}
      badgeTone="bad"
      onPress={onPress}
    />
  );
};
