import { ListRow } from '../../components/ListRow';

export const SyncQueueRow = ({ onPress }: { onPress: () => void }) => (
  <ListRow icon="cloud-upload-outline" title="Sync queue" onPress={onPress} />
);
